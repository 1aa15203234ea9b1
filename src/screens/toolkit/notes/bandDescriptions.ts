import type { BandId } from "@/music/bands";
import { LAYER_COLORS } from "@/theme/colors";

interface BandDescription {
    label: string;
    title: string;
    advice: string;
    color: string;
}

export const BAND_DESCRIPTIONS: Record<BandId, BandDescription> = {
    sub: {
        label: "Sub",
        title: "Sits in the sub",
        advice: "Felt more than heard. Use headphones.",
        color: LAYER_COLORS.sub,
    },
    low: {
        label: "Low",
        title: "Sits in the lows",
        advice: "Weight and roots. Leave it to one voice.",
        color: LAYER_COLORS.pad,
    },
    lowMid: {
        label: "Low-mid",
        title: "Sits in the low mids",
        advice: "Body and warmth. Pads pile up here first.",
        color: LAYER_COLORS.pluck,
    },
    mid: {
        label: "Mid",
        title: "Sits in the mids",
        advice: "Where melodies carry on any speaker.",
        color: LAYER_COLORS.pulse,
    },
    highMid: {
        label: "High-mid",
        title: "Sits in the high mids",
        advice: "Presence and edge. A little goes far.",
        color: LAYER_COLORS.tech,
    },
    air: {
        label: "Air",
        title: "Sits in the air",
        advice: "Shimmer and hiss. Roll off for distance.",
        color: LAYER_COLORS.dust,
    },
};
