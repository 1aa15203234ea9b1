const DEFAULT_COVER: number = require("@assets/covers/soundscape.jpg");

const COVERS = new Map<string | null, number>([
    ["low-sun", require("@assets/covers/low-sun.jpg")],
    ["corona", require("@assets/covers/corona.jpg")],
    ["treeline", require("@assets/covers/treeline.jpg")],
    ["perihelion", require("@assets/covers/perihelion.jpg")],
    ["isobars", require("@assets/covers/isobars.jpg")],
    ["ember-range", require("@assets/covers/ember-range.jpg")],
    ["deep-field", require("@assets/covers/deep-field.jpg")],
    ["night-ferry", require("@assets/covers/night-ferry.jpg")],
]);

export function getCoverAsset(coverId: string | null): number {
    return COVERS.get(coverId) ?? DEFAULT_COVER;
}
