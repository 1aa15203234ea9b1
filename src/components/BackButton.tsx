import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { goBack } from "@/utils/navigation";

export function BackButton(): ReactElement {
    return <IconButton icon="chevron-back" label="Back" onPress={goBack} />;
}
