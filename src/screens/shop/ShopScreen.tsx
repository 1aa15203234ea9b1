import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function ShopScreen(): ReactElement {
    return (
        <Screen isTabRoot title="Shop">
            {null}
        </Screen>
    );
}
