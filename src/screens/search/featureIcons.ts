import type { IconName } from "@/components/Icon";
import type { FeatureId } from "@/systems/search/features";
import { COLORS, LAYER_COLORS } from "@/theme/colors";

export const FEATURE_ICONS: Record<FeatureId, { name: IconName; color: string }> = {
    soundscape: { name: "infinite", color: LAYER_COLORS.glow },
    tempo: { name: "timer-outline", color: LAYER_COLORS.pulse },
    scales: { name: "musical-notes-outline", color: LAYER_COLORS.pluck },
    notes: { name: "pulse-outline", color: LAYER_COLORS.dust },
    takes: { name: "recording-outline", color: LAYER_COLORS.field },
    booking: { name: "videocam-outline", color: LAYER_COLORS.pad },
    sessions: { name: "calendar-outline", color: LAYER_COLORS.pad },
    mentorship: { name: "compass-outline", color: LAYER_COLORS.tech },
    videos: { name: "play-circle-outline", color: LAYER_COLORS.tech },
    vault: { name: "archive-outline", color: LAYER_COLORS.bells },
    inbox: { name: "mail-outline", color: LAYER_COLORS.drone },
    story: { name: "book-outline", color: LAYER_COLORS.dust },
    settings: { name: "settings-outline", color: COLORS.muted },
};
