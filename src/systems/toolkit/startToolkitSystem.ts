import { observeContinuousSounds } from "@/systems/toolkit/continuousSounds";
import { retunePickedNoteOnChange } from "@/systems/toolkit/notesTool";
import { combineDisposers, type Disposer } from "@/utils/disposers";

export function startToolkitSystem(): Disposer {
    return combineDisposers([observeContinuousSounds(), retunePickedNoteOnChange()]);
}
