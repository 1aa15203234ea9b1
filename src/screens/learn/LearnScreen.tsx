import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function LearnScreen(): ReactElement {
    return (
        <Screen isTabRoot title="Learn">
            {null}
        </Screen>
    );
}
