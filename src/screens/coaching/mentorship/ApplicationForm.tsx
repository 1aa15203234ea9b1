import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { type Failure, isOutcomeUnknown } from "@/api/failure";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { TextField } from "@/components/TextField";
import { ContactFields } from "@/screens/coaching/ContactFields";
import { GoalsField } from "@/screens/coaching/GoalsField";
import { LevelField } from "@/screens/coaching/mentorship/LevelField";
import { MentorshipIntro } from "@/screens/coaching/mentorship/MentorshipIntro";
import { SplitBody } from "@/screens/coaching/SplitBody";
import { useFormValidation } from "@/screens/coaching/useFormValidation";
import { getRefusedField } from "@/systems/coaching/formFields";
import {
    applicationDraft$,
    applicationFormSchema,
    getApplicationFormValues,
    submitApplication,
} from "@/systems/coaching/mentorship/application";
import { isOnline$ } from "@/systems/connection/connection";

export function ApplicationForm(): ReactElement {
    const [isSubmitting, setIsSubmitting] = useState(false);
    const [failure, setFailure] = useState<Failure>();
    const sampleUrl = useValue(applicationDraft$.sampleUrl);
    const isOnline = useValue(isOnline$);
    const validation = useFormValidation(applicationFormSchema, getApplicationFormValues, failure);

    const submitForm = async (): Promise<void> => {
        if (validation.validateForm()) {
            setFailure(undefined);
            setIsSubmitting(true);
            setFailure(await submitApplication());
            setIsSubmitting(false);
        }
    };

    const footer = (
        <>
            {!isOnline && (
                <Notice
                    tone="warning"
                    icon="cloud-offline-outline"
                    title="Offline"
                    message="Your draft is saved. Send it when you’re back online."
                />
            )}
            {isOnline && failure && !getRefusedField(failure) && (
                <Notice
                    tone="danger"
                    title={failure.title}
                    message={failure.message}
                    action={isOutcomeUnknown(failure) ? { label: "Retry", onPress: submitForm } : undefined}
                />
            )}
            <Button label="Send application" isBusy={isSubmitting} disabled={!isOnline} onPress={submitForm} />
        </>
    );

    return (
        <SplitBody intro={<MentorshipIntro />} footer={footer}>
            <ContactFields validation={validation} />
            <LevelField errorMessage={validation.getErrorMessage("level")} />
            <GoalsField
                goals$={applicationDraft$.goals}
                placeholder="Where would you like your music to be in six weeks?"
                validation={validation}
            />
            <TextField
                label="Link to your music"
                hint="Optional"
                placeholder="example.com/my-track"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
                value={sampleUrl}
                onChangeText={(text) => applicationDraft$.sampleUrl.set(text)}
                {...validation.getFieldProps("sampleUrl")}
            />
        </SplitBody>
    );
}
