/** Digits with optional separators, then an optional unit. */
const NUMBER_WITH_UNIT = /^([+-]?[\d.,]+)([a-z]*)$/;

/** "1,200", "1.200" or "1.200,5": one separator groups the thousands, and the other may start a fraction. */
const GROUPED_NUMBER = /^([1-9]\d{0,2})([.,])(\d{3}(?:(?!\2)[.,]\d*)?)$/;

/** What a number field accepts. */
export interface Quantity {
    /** The quantity's name in error messages. */
    noun: string;
    minimum: number;
    maximum: number;
    /** Lower-case unit suffixes, each with the factor that converts it to the base unit. */
    unitFactors: ReadonlyMap<string, number>;
    decimalCount: number;
    example: string;
}

type ParseResult = { value: number; errorMessage?: undefined } | { value?: undefined; errorMessage: string };

export function roundToDecimals(value: number, decimalCount: number): number {
    return Number(value.toFixed(decimalCount));
}

/** Converts full-width, Arabic and Persian digits, which the decimal keypads of those locales type, to ASCII. */
function normalizeText(text: string): string {
    return text
        .normalize("NFKC")
        .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
        .replace("\u066b", ".")
        .replace(/[\s'’]/g, "")
        .toLowerCase();
}

/** Lists the numbers that digits can mean, likeliest first: "12,500" is 12500 or 12.5. */
function listInterpretations(digits: string): number[] {
    return [digits.replace(GROUPED_NUMBER, "$1$3"), digits]
        .map((candidate) => Number(candidate.replace(",", ".")))
        .filter((value) => !Number.isNaN(value));
}

/** Parses text as people type or paste it: with a decimal comma or point, spaces, grouped thousands and a unit. */
export function parseQuantity(text: string, quantity: Quantity): ParseResult {
    const { noun, minimum, maximum, unitFactors, decimalCount, example } = quantity;
    const rangeError = { errorMessage: `Enter a ${noun} from ${minimum} to ${maximum}.` };
    const normalizedText = normalizeText(text);
    if (normalizedText === "") {
        return rangeError;
    }

    const [, digits, unit] = NUMBER_WITH_UNIT.exec(normalizedText) ?? [];
    const interpretations = digits ? listInterpretations(digits) : [];
    const unitFactor = unit ? unitFactors.get(unit) : 1;
    if (interpretations.length === 0 || unitFactor === undefined) {
        return { errorMessage: `Enter the ${noun} as a number, such as ${example}.` };
    }

    const value = interpretations
        .map((interpretation) => roundToDecimals(interpretation * unitFactor, decimalCount))
        .find((candidate) => candidate >= minimum && candidate <= maximum);
    return value === undefined ? rangeError : { value };
}
