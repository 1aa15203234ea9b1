import { Asset } from "expo-asset";

const FONT_ASSETS_BY_WEIGHT: Record<string, number> = {
    300: require("@assets/fonts/Inter-Light.ttf"),
    400: require("@assets/fonts/Inter-Regular.ttf"),
    500: require("@assets/fonts/Inter-Medium.ttf"),
    600: require("@assets/fonts/Inter-SemiBold.ttf"),
    700: require("@assets/fonts/Inter-Bold.ttf"),
};

/** Registers the family that the expo-font config plugin embeds in a phone build. */
export async function loadFonts(): Promise<void> {
    await Promise.all(
        Object.entries(FONT_ASSETS_BY_WEIGHT).map(async ([weight, asset]) => {
            const fontFace = new FontFace("Inter", `url("${Asset.fromModule(asset).uri}")`, { weight });
            document.fonts.add(await fontFace.load());
        }),
    );
}
