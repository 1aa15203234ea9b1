import type { MessageTopic } from "@/api/generated";
import { LAYER_COLORS } from "@/theme/colors";

interface TopicPresentation {
    /** Names one message. */
    label: string;
    /** Names the topic's notification switch. */
    title: string;
    subtitle: string;
    color: string;
}

export const TOPICS: Record<MessageTopic, TopicPresentation> = {
    inspiration: {
        label: "Inspiration",
        title: "Daily inspiration",
        subtitle: "A line to start from",
        color: LAYER_COLORS.sub,
    },
    tips: { label: "Tip", title: "Production tips", subtitle: "Techniques from the studio", color: LAYER_COLORS.pluck },
    releases: { label: "Release", title: "New releases", subtitle: "When new music is out", color: LAYER_COLORS.field },
    events: { label: "Live event", title: "Live events", subtitle: "Concerts and streams", color: LAYER_COLORS.tech },
    vault: { label: "Vault", title: "Vault news", subtitle: "New free downloads", color: LAYER_COLORS.glow },
};
