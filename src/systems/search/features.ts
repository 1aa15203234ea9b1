interface Feature {
    title: string;
    subtitle: string;
    /** Synonyms and the names of controls, which search matches but never shows. */
    keywords: string;
    path: string;
}

export const FEATURES = {
    soundscape: {
        title: "Soundscape",
        subtitle: "Ten layers, any key, never the same twice",
        keywords:
            "endless generative ambient focus relax meditate sleep timer preset dice random mixer record sub drone " +
            "pad glow pluck bells pulse tech field rain noise dust density space tone width tape speed",
        path: "/soundscape",
    },
    tempo: {
        title: "Tempo & Delay",
        subtitle: "Metronome, delay and reverb times",
        keywords:
            "bpm tap beats click echo lfo predelay decay ms milliseconds dotted triplet sync calculator toolkit tools",
        path: "/tempo",
    },
    scales: {
        title: "Scales & Chords",
        subtitle: "14 scales, their chords and a held drone",
        keywords:
            "keyboard piano key modes harmony progressions improvise major minor dorian phrygian lydian mixolydian " +
            "locrian harmonic melodic pentatonic hirajoshi whole tone blues toolkit tools",
        path: "/scales",
    },
    notes: {
        title: "Notes & Frequencies",
        subtitle: "Hz to note and back, with a cents meter",
        keywords: "tuner tuning pitch frequency hertz 432 440 442 reference test tone eq bands converter toolkit tools",
        path: "/notes",
    },
    takes: {
        title: "Takes",
        subtitle: "Your recordings as 24-bit WAV",
        keywords: "record export share daw bounce audio files",
        path: "/takes",
    },
    booking: {
        title: "Book a session",
        subtitle: "Coaching and a free consultation",
        keywords: "booking lesson teacher call appointment feedback",
        path: "/book",
    },
    sessions: {
        title: "My Sessions",
        subtitle: "Meeting links and prep checklists",
        keywords: "bookings coaching join cancel reschedule calendar",
        path: "/sessions",
    },
    mentorship: {
        title: "Mentorship",
        subtitle: "Apply for six weeks of guidance",
        keywords: "mentor application coaching programme",
        path: "/mentorship",
    },
    videos: {
        title: "Videos",
        subtitle: "Tutorials, walkthroughs and live sets",
        keywords: "watch lessons concert learn",
        path: "/videos",
    },
    vault: {
        title: "Vault",
        subtitle: "Free sample packs, presets and guides",
        keywords: "downloads samples loops tutorials bonus",
        path: "/vault",
    },
    inbox: {
        title: "Inbox",
        subtitle: "Inspiration, production tips and news",
        keywords: "messages mail events",
        path: "/inbox",
    },
    story: {
        title: "Story",
        subtitle: "Timeline, interviews, press and essays",
        keywords: "biography about artist history writing",
        path: "/story",
    },
    settings: {
        title: "Settings",
        subtitle: "Notifications, time zone and privacy",
        keywords: "preferences push topics timezone storage clear downloads erase delete data licenses version",
        path: "/settings",
    },
} as const satisfies Record<string, Feature>;

export type FeatureId = keyof typeof FEATURES;
