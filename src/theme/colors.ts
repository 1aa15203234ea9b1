export const COLORS = {
    canvas: "#111111",
    surface: "#17181a",
    raised: "#212224",
    control: "#2c2d30",
    track: "#3f4044",
    // Not "hairline": on iOS and Android, NativeWind defines border-hairline as a width on all four sides.
    divider: "#252730",
    foreground: "#ffffff",
    muted: "#aaaaaa",
    subtle: "#8e8e93",
    accent: "#0088ff",
    link: "#00aaff",
    button: "#0074e0",
    success: "#86e08a",
    warning: "#e9d66b",
    danger: "#ff7b72",
    record: "#ff5a52",
} as const;

export const LAYER_COLORS = {
    sub: "#6d5efc",
    drone: "#4f7dff",
    pad: "#2f9bff",
    glow: "#22c3e6",
    pluck: "#2dd4bf",
    bells: "#86e08a",
    pulse: "#e9d66b",
    tech: "#f7a95c",
    field: "#f47f72",
    dust: "#e58bd0",
} as const;

/** Appends an opacity from 0 to 1 to a #rrggbb color. */
export function applyOpacity(hexColor: string, opacity: number): string {
    const alpha = Math.round(opacity * 255);
    return hexColor + alpha.toString(16).padStart(2, "0");
}
