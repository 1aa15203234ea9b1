import { ALL_KEYS } from "@test/music/allKeys";
import { listChords } from "@/music/chords";
import { isInKey } from "@/music/scales";

function formatRowOnC(scale, field, hasSevenths = false) {
    return listChords({ root: 0, scale }, hasSevenths)
        .map((chord) => chord[field])
        .join(" ");
}

test.each([
    ["major", "C Dm Em F G Am B°"],
    ["minor", "Cm D° E♭ Fm Gm A♭ B♭"],
    ["dorian", "Cm Dm E♭ F Gm A° B♭"],
    ["phrygian", "Cm D♭ E♭ Fm G° A♭ B♭m"],
    ["lydian", "C D Em F♯° G Am Bm"],
    ["mixolydian", "C Dm E° F Gm Am B♭"],
    ["locrian", "C° D♭ E♭m Fm G♭ A♭ B♭m"],
    ["harmonic_minor", "Cm D° E♭+ Fm G A♭ B°"],
    ["melodic_minor", "Cm Dm E♭+ F G A° B°"],
    ["major_pentatonic", "C Dsus2 Em7(no5) Gsus2 Am"],
    ["minor_pentatonic", "Cm E♭ Fsus2 Gm7(no5) B♭sus2"],
    ["hirajoshi", "Cm D7sus4(no5) E♭maj7(no5) Gsus4 A♭"],
    ["whole_tone", "C+ D+ E+ F♯+ G♯+ A♯+"],
    ["blues", "Cm E♭ Fsus2 G♭maj7(no5) Gm7(no5) B♭sus2"],
])("the chords of C %s are %s", (scale, expectedNames) => {
    expect(formatRowOnC(scale, "name")).toBe(expectedNames);
});

test.each([
    ["major", "Cmaj7 Dm7 Em7 Fmaj7 G7 Am7 Bm7♭5"],
    ["harmonic_minor", "Cm(maj7) Dm7♭5 E♭maj7♯5 Fm7 G7 A♭maj7 B°7"],
])("the seventh chords of C %s are %s", (scale, expectedNames) => {
    expect(formatRowOnC(scale, "name", true)).toBe(expectedNames);
});

test("sevenths leave the chords of a pentatonic scale unchanged", () => {
    expect(formatRowOnC("major_pentatonic", "name", true)).toBe("C Dsus2 Em7(no5) Gsus2 Am");
});

test.each([
    ["major", "I ii iii IV V vi vii°"],
    ["minor", "i ii° III iv v VI VII"],
    ["major_pentatonic", "I II iii V vi"],
    ["blues", "i III IV ♭V v VII"],
])("the numerals of %s are %s", (scale, expectedNumerals) => {
    expect(formatRowOnC(scale, "numeral")).toBe(expectedNumerals);
});

test("a chord's spoken name has no symbols", () => {
    expect(listChords({ root: 0, scale: "lydian" }, false)[3].spokenName).toBe("F sharp diminished");
});

test.each([false, true])("every chord of every key lies in that key when hasSevenths is %s", (hasSevenths) => {
    for (const key of ALL_KEYS) {
        const pitchClasses = listChords(key, hasSevenths).flatMap((chord) => chord.pitchClasses);

        expect(pitchClasses.filter((pitchClass) => !isInKey(pitchClass, key))).toEqual([]);
    }
});
