import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function CreateScreen(): ReactElement {
    return (
        <Screen isTabRoot title="Create">
            {null}
        </Screen>
    );
}
