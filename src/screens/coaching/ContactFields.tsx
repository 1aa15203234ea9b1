import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { TextField } from "@/components/TextField";
import type { FormValidation } from "@/screens/coaching/useFormValidation";
import { contact$ } from "@/systems/coaching/contact";

export function ContactFields({ validation }: { validation: FormValidation }): ReactElement {
    const name = useValue(contact$.name);
    const email = useValue(contact$.email);

    return (
        <>
            <TextField
                label="Name"
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                value={name}
                onChangeText={(text) => contact$.name.set(text)}
                onSubmitEditing={() => validation.focusField("email")}
                {...validation.getFieldProps("name")}
            />
            <TextField
                label="E-mail"
                placeholder="name@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                value={email}
                onChangeText={(text) => contact$.email.set(text)}
                onSubmitEditing={() => validation.focusField("goals")}
                {...validation.getFieldProps("email")}
            />
        </>
    );
}
