import { useValue } from "@legendapp/state/react";
import { useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";
import type { z } from "zod";
import type { Failure } from "@/api/failure";
import { type FieldName, getFieldErrors, getRefusedField } from "@/systems/coaching/formFields";

export interface FormValidation {
    getErrorMessage: (fieldName: FieldName) => string | undefined;
    /** Props for the TextField of fieldName. */
    getFieldProps: (fieldName: FieldName) => { errorMessage?: string; ref: (input: TextInput | null) => void };
    focusField: (fieldName: FieldName) => void;
    /** Returns whether the form is valid. If it is not, shows the errors and focuses the first invalid field. */
    validateForm: () => boolean;
}

/** Errors show from the first attempt to submit, and then follow the typing. failure is that of the last submission. */
export function useFormValidation(formSchema: z.ZodType, getValues: () => object, failure?: Failure): FormValidation {
    const [hasValidated, setHasValidated] = useState(false);
    const inputsByName = useRef(new Map<string, TextInput | null>());
    const inputErrors = useValue(() => getFieldErrors(formSchema, getValues()));
    const errors = { ...(failure && getRefusedField(failure)), ...(hasValidated && inputErrors) };

    const focusField = (fieldName: string): void => inputsByName.current.get(fieldName)?.focus();

    return {
        getErrorMessage: (fieldName) => errors[fieldName],
        getFieldProps: (fieldName) => ({
            errorMessage: errors[fieldName],
            ref: (input) => void inputsByName.current.set(fieldName, input),
        }),
        focusField,
        validateForm: () => {
            const [firstInvalidName] = Object.keys(inputErrors);
            setHasValidated(true);
            if (firstInvalidName) {
                focusField(firstInvalidName);
                return false;
            }
            Keyboard.dismiss();
            return true;
        },
    };
}
