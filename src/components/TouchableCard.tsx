import type { ReactElement } from "react";
import { CARD_CLASSES } from "@/components/Card";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { mergeClasses } from "@/utils/mergeClasses";

export function TouchableCard({ className, ...props }: TouchableProps): ReactElement {
    return <Touchable className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}
