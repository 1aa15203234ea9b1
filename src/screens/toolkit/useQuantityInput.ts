import { useEffect, useState } from "react";
import type { TextInputProps } from "react-native";
import { parseQuantity, type Quantity } from "@/music/quantity";
import { COLORS } from "@/theme/colors";

/** "1" on the way to "120" is not a mistake, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 900;

interface Draft {
    text: string;
    /** The value that applies while text is invalid. */
    fallbackValue: number;
}

interface QuantityInput {
    inputProps: TextInputProps;
    errorMessage?: string;
}

function isOneKeystrokeApart(firstText: string, secondText: string): boolean {
    return firstText.slice(0, -1) === secondText || secondText.slice(0, -1) === firstText;
}

/** Drives a number field that applies valid text as it is typed, and keeps the last valid value otherwise. */
export function useQuantityInput(quantity: Quantity, value: number, onChange: (value: number) => void): QuantityInput {
    const [draft, setDraft] = useState<Draft | null>(null);
    const [isErrorVisible, setIsErrorVisible] = useState(false);
    const text = draft?.text ?? String(value);
    const result = parseQuantity(text, quantity);

    const isChangedElsewhere = draft !== null && value !== (result.value ?? draft.fallbackValue);
    if (isChangedElsewhere) {
        setDraft(null);
    }

    useEffect(() => {
        if (parseQuantity(text, quantity).errorMessage === undefined) {
            setIsErrorVisible(false);
            return;
        }
        const timeout = setTimeout(() => setIsErrorVisible(true), ERROR_DELAY_MS);
        return () => clearTimeout(timeout);
    }, [text, quantity]);

    function changeText(nextText: string): void {
        // Typing "301" passes through a valid "30", which must not become the fallback.
        const fallbackValue = draft && isOneKeystrokeApart(text, nextText) ? draft.fallbackValue : value;
        setDraft({ text: nextText, fallbackValue });
        onChange(parseQuantity(nextText, quantity).value ?? fallbackValue);
    }

    function finishEditing(): void {
        if (result.errorMessage === undefined) {
            setDraft(null);
        }
    }

    return {
        errorMessage: isErrorVisible ? result.errorMessage : undefined,
        inputProps: {
            value: text,
            onChangeText: changeText,
            onBlur: finishEditing,
            inputMode: "decimal",
            returnKeyType: "done",
            autoComplete: "off",
            selectTextOnFocus: true,
            disableFullscreenUI: true,
            keyboardAppearance: "dark",
            selectionColor: COLORS.accent,
        },
    };
}
