import { renderNight, renderWind } from "./air";
import { defineVariations, type InstrumentDesign } from "./design";
import { renderShore } from "./shore";
import { renderRain, renderStream } from "./water";

export const FIELD_DESIGNS: InstrumentDesign[] = [
    { id: "rain", label: "Rain", recordings: defineVariations(3, 14, renderRain) },
    { id: "shore", label: "Shore", recordings: defineVariations(3, 20, renderShore) },
    { id: "wind", label: "Wind", recordings: defineVariations(2, 20, renderWind) },
    { id: "stream", label: "Stream", recordings: defineVariations(2, 16, renderStream) },
    { id: "night", label: "Night", recordings: defineVariations(2, 16, renderNight) },
];
