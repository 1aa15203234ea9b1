import type { Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { TextField } from "@/components/TextField";
import { useLayout } from "@/hooks/useLayout";
import type { FormValidation } from "@/screens/coaching/useFormValidation";
import { MAX_GOALS_LENGTH } from "@/systems/coaching/formFields";
import { countCodePoints } from "@/utils/text";

interface GoalsFieldProps {
    goals$: Observable<string>;
    placeholder: string;
    isOptional?: boolean;
    validation: FormValidation;
}

/** It sets no maxLength, which would cut pasted text and counts UTF-16 units. */
export function GoalsField({ goals$, placeholder, isOptional, validation }: GoalsFieldProps): ReactElement {
    const { isTablet } = useLayout();
    const goals = useValue(goals$);

    return (
        <TextField
            multiline
            label="Goals"
            hint={isOptional && goals === "" ? "Optional" : `${countCodePoints(goals.trim())} / ${MAX_GOALS_LENGTH}`}
            placeholder={placeholder}
            className={isTablet ? "min-h-60" : undefined}
            value={goals}
            onChangeText={(text) => goals$.set(text)}
            {...validation.getFieldProps("goals")}
        />
    );
}
