import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { TextField } from "@/components/TextField";
import { countCodePoints } from "@/utils/text";

interface NameFormProps {
    initialName: string;
    maxLength: number;
    submitLabel: string;
    autoFocus?: boolean;
    onSubmit: (trimmedName: string) => void;
}

/** The body of a sheet that names or renames an item. */
export function NameForm({
    initialName,
    maxLength,
    submitLabel,
    autoFocus = true,
    onSubmit,
}: NameFormProps): ReactElement {
    const [name, setName] = useState(initialName);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const length = countCodePoints(name.trim());
    const isValid = length >= 1 && length <= maxLength;

    const submitName = (): void => {
        setHasSubmitted(true);
        if (isValid) {
            onSubmit(name.trim());
        }
    };

    return (
        <>
            <TextField
                autoFocus={autoFocus}
                selectTextOnFocus
                label="Name"
                hint={`${length} / ${maxLength}`}
                value={name}
                errorMessage={hasSubmitted && !isValid ? `Enter a name of 1 to ${maxLength} characters.` : undefined}
                returnKeyType="done"
                onChangeText={setName}
                onSubmitEditing={submitName}
            />
            <Button label={submitLabel} onPress={submitName} />
        </>
    );
}
