import { renderNight, renderWind } from "./air";
import { defineVariations, type InstrumentDesign } from "./design";
import { renderShore } from "./shore";
import { renderRain, renderStream } from "./water";

export const FIELD_DESIGNS: InstrumentDesign[] = [
    { id: "rain", label: "Rain", recordings: defineVariations(3, 17.5, renderRain) },
    { id: "shore", label: "Shore", recordings: defineVariations(3, 18.5, renderShore) },
    { id: "wind", label: "Wind", recordings: defineVariations(2, 21.5, renderWind) },
    { id: "stream", label: "Stream", recordings: defineVariations(2, 17.5, renderStream) },
    { id: "night", label: "Night", recordings: defineVariations(2, 17.5, renderNight) },
];
