import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { Screen } from "@/components/Screen";
import { ApplicationForm } from "@/screens/coaching/mentorship/ApplicationForm";
import { ApplicationReceipt } from "@/screens/coaching/mentorship/ApplicationReceipt";
import { hasDraftToContinue, latestApplication$ } from "@/systems/coaching/mentorship/application";

export function MentorshipScreen(): ReactElement {
    const application = useValue(latestApplication$);
    const [dismissedApplicationId, setDismissedApplicationId] = useState(() =>
        hasDraftToContinue() ? application?.id : undefined,
    );

    return (
        <Screen title="Mentorship">
            {application && application.id !== dismissedApplicationId ? (
                <ApplicationReceipt
                    application={application}
                    onApplyAgain={() => setDismissedApplicationId(application.id)}
                />
            ) : (
                <ApplicationForm />
            )}
        </Screen>
    );
}
