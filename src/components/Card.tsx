import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClasses } from "@/utils/mergeClasses";

export const CARD_CLASSES = "overflow-hidden rounded-card border border-divider bg-surface p-3.5";

export function Card({ className, ...props }: ViewProps): ReactElement {
    return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}
