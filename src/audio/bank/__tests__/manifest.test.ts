import { getInstrument, INSTRUMENTS } from "@/audio/bank/manifest";
import { LAYER_IDS } from "@/audio/soundscape/mix";

test("every instrument is found by its layer and id", () => {
    expect(INSTRUMENTS.map(({ layer, id }) => getInstrument(layer, id))).toEqual(INSTRUMENTS);
});

test.each(LAYER_IDS)("an unknown id selects the first %s instrument", (layer) => {
    expect(getInstrument(layer, "unknown id")).toBe(INSTRUMENTS.find((instrument) => instrument.layer === layer));
});
