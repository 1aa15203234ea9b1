import type { ControlId } from "@/audio/soundscape/mix";
import { COLORS, LAYER_COLORS } from "@/theme/colors";

export const CONTROL_APPEARANCE: Record<ControlId, { label: string; color: string }> = {
    sub: { label: "Sub", color: LAYER_COLORS.sub },
    drone: { label: "Drone", color: LAYER_COLORS.drone },
    pad: { label: "Pad", color: LAYER_COLORS.pad },
    glow: { label: "Glow", color: LAYER_COLORS.glow },
    pluck: { label: "Pluck", color: LAYER_COLORS.pluck },
    bells: { label: "Bells", color: LAYER_COLORS.bells },
    pulse: { label: "Pulse", color: LAYER_COLORS.pulse },
    tech: { label: "Tech", color: LAYER_COLORS.tech },
    field: { label: "Field", color: LAYER_COLORS.field },
    dust: { label: "Dust", color: LAYER_COLORS.dust },
    density: { label: "Density", color: COLORS.link },
    space: { label: "Space", color: COLORS.link },
    tone: { label: "Tone", color: COLORS.link },
    width: { label: "Width", color: COLORS.link },
    tapeSpeed: { label: "Tape speed", color: COLORS.link },
};
