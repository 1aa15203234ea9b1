import fc from "fast-check";
import { FREQUENCY } from "@/music/frequency";
import { parseQuantity } from "@/music/quantity";
import { TEMPO } from "@/music/tempo";

test.each([
    ["120", 120],
    ["92,5", 92.5],
    ["92.5", 92.5],
    ["92.", 92],
    ["92.56", 92.6],
    ["120.000", 120],
    ["  120 bpm ", 120],
    ["120BPM", 120],
    ["１２０", 120],
    ["٩٢٫٥", 92.5],
    ["20", 20],
    ["300", 300],
])("the tempo %j is %d BPM", (text, expectedBpm) => {
    expect(parseQuantity(text, TEMPO)).toEqual({ value: expectedBpm });
});

test.each(["0", "19", "301", "-120", "", "  "])("the tempo %j is rejected with the valid range", (text) => {
    expect(parseQuantity(text, TEMPO)).toEqual({ errorMessage: "Enter a tempo from 20 to 300." });
});

test.each(["abc", "1.2.3", ",", "120 Hz", "1e2", "0x78"])("the tempo %j is rejected with an example", (text) => {
    expect(parseQuantity(text, TEMPO)).toEqual({ errorMessage: "Enter the tempo as a number, such as 92.5." });
});

test.each([
    ["445 Hz", 445],
    ["1.2 kHz", 1200],
    ["1,2k", 1200],
    ["1.250 kHz", 1250],
    [".5k", 500],
    ["261,63", 261.63],
    ["261.626", 261.63],
    ["20.602", 20.6],
    ["1,000", 1000],
    ["20,000", 20_000],
    ["12\u00a0500", 12_500],
    ["12'500", 12_500],
    ["1,234.5", 1234.5],
    ["1.234,5", 1234.5],
])("the frequency %j is %d Hz", (text, expectedHz) => {
    expect(parseQuantity(text, FREQUENCY)).toEqual({ value: expectedHz });
});

test.each(["19.9", "20001", "21 kHz"])("the frequency %j is rejected with the valid range", (text) => {
    expect(parseQuantity(text, FREQUENCY)).toEqual({ errorMessage: "Enter a frequency from 20 to 20000." });
});

test("any text gives either a value in range or a message", () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,- khz"), maxLength: 8 });
    fc.assert(
        fc.property(textArbitrary, (text) => {
            const { value, errorMessage } = parseQuantity(text, FREQUENCY);
            return errorMessage !== undefined || (value >= 20 && value <= 20_000);
        }),
        { seed: 1, numRuns: 2000 },
    );
});
