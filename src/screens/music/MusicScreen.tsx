import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function MusicScreen(): ReactElement {
    return (
        <Screen isTabRoot title="Music">
            {null}
        </Screen>
    );
}
