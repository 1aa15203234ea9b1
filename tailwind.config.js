const { COLORS, LAYER_COLORS } = require("./src/theme/colors");
const { FONT_SIZES } = require("./src/theme/typography");

module.exports = {
    content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
    presets: [require("nativewind/preset")],
    darkMode: "class",
    theme: {
        fontSize: FONT_SIZES,
        extend: {
            colors: { ...COLORS, layer: LAYER_COLORS },
            fontFamily: { sans: ["Inter"] },
            borderRadius: { card: "16px", control: "12px" },
        },
    },
};
