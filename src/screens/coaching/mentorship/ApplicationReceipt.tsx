import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { ResultBody } from "@/screens/coaching/ResultBody";
import type { SentApplication } from "@/systems/coaching/mentorship/application";
import { formatDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { goBack } from "@/utils/navigation";

interface ApplicationReceiptProps {
    application: SentApplication;
    onApplyAgain: () => void;
}

export function ApplicationReceipt({ application, onApplyAgain }: ApplicationReceiptProps): ReactElement {
    const timeSettings = useValue(timeSettings$);
    const { status, email, goals, createdAt } = application;
    const isReviewed = status === "reviewed";

    return (
        <ResultBody
            icon={isReviewed ? "checkmark-done" : "checkmark"}
            title={isReviewed ? "Reviewed" : "Received"}
            message={`Slowlight has ${isReviewed ? "read " : ""}your application. The reply goes to ${email}.`}
        >
            <Card className="mb-2 gap-1.5">
                <Text variant="label">{`Sent ${formatDate(createdAt, "longWithYear", timeSettings)}`}</Text>
                <Text numberOfLines={4}>{goals}</Text>
            </Card>
            <Button label="Done" onPress={goBack} />
            <Button variant="link" label="Write another application" onPress={onApplyAgain} />
        </ResultBody>
    );
}
