import { encodeInstrument, type SourceInstrument } from "./encodeInstrument";
import { BANK_DIRECTORY, formatBankSummary, replaceLayers } from "./storage";

/** The body of both bank commands: stores the instruments and prints the result, or prints the error and fails. */
export function updateBank(createInstruments: () => SourceInstrument[]): void {
    try {
        const instruments = replaceLayers(BANK_DIRECTORY, createInstruments().map(encodeInstrument));
        console.log(formatBankSummary(instruments));
    } catch (error) {
        console.error(`${(error as Error).message}\nThe bank was not changed.`);
        process.exitCode = 1;
    }
}
