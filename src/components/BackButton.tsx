import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { goBack } from "@/utils/navigation";

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
    return <IconButton icon="chevron-back" label="Back" onPress={onPress} />;
}
