import { LAYER_COLORS } from "@/theme/colors";

export const TOOL_COLORS = { tempo: LAYER_COLORS.pulse, scales: LAYER_COLORS.pluck, notes: LAYER_COLORS.dust } as const;
