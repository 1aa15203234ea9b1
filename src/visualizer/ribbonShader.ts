import { LAYER_COLORS } from "@/theme/colors";

export const RIBBON_COUNT = Object.keys(LAYER_COLORS).length;

/** The ribbons are well apart at this time, which suits a still picture. */
export const INITIAL_TIME_SEC = 94;

// Tone mapping washes colors out, so they enter the shader more saturated than their tokens.
const SATURATION_EXPONENT = 1.45;

/** RGB components of each ribbon, lowest first, for the colors uniform. */
export const RIBBON_COLORS: number[] = Object.values(LAYER_COLORS).flatMap((hexColor) =>
    [1, 3, 5].map((offset) => (Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255) ** SATURATION_EXPONENT),
);

/** SkSL source. Each ribbon is a thin core, a tall falloff above and a short one below, added and tone-mapped. */
export const RIBBON_SHADER_SOURCE = `
uniform float2 size;
uniform float timeSec;
uniform float brightness[${RIBBON_COUNT}];
uniform float3 colors[${RIBBON_COUNT}];

const float3 SKY_COLOR = float3(0.028, 0.028, 0.062);

float getHash(float seed) {
    seed = fract(seed * 0.1031);
    seed *= seed + 33.33;
    return fract(2.0 * seed * seed);
}

float getNoise(float position) {
    float cell = floor(position);
    return mix(getHash(cell), getHash(cell + 1.0), smoothstep(0.0, 1.0, position - cell));
}

half4 main(float2 point) {
    // A wide canvas shows more of each wave than a tall one.
    float x = (point.x / size.x - 0.5) * pow(size.x / size.y, 0.3);
    float y = 1.0 - point.y / size.y;
    float broadRays = getNoise(point.x / 21.0 + timeSec * 0.11);
    float fineRays = getNoise(point.x / 6.5 - timeSec * 0.19);
    float3 light = float3(0.0);

    for (int index = 0; index < ${RIBBON_COUNT}; index++) {
        float order = float(index);
        float centerY = 0.28 + 0.047 * order
            + 0.085 * sin(x * 3.4 + order * 0.42 + 0.6 + timeSec * 0.043)
            + 0.042 * sin(x * (4.3 + order * 0.31) + order * 2.4 - timeSec * (0.055 + order * 0.007));
        float offsetY = y - centerY;
        float presence = 0.66 + 0.34 * sin(x * 3.7 + order * 1.9 - 2.6 + timeSec * (0.07 + order * 0.011));
        float rays = 0.76 + 0.4 * mix(broadRays, fineRays, 0.45 + 0.25 * sin(order * 2.1));
        float rise = offsetY / (0.125 * rays);

        float core = exp(-abs(offsetY) * size.y / 1.7);
        float falloff = offsetY > 0.0
            ? exp(-rise - 0.22 * rise * rise) * mix(1.0, rays, smoothstep(0.0, 0.03, offsetY))
            : exp(offsetY / 0.022);
        light += colors[index] * brightness[index] * presence * presence * (1.5 * core + 1.3 * falloff);
    }

    float3 color = 1.0 - exp(-SKY_COLOR - light);
    // Dither hides banding in the dark gradients.
    float dither = (getHash(point.x * 7.0 + getHash(point.y) * 977.0) - 0.5) / 255.0;
    return half4(color + dither, 1.0);
}
`;
