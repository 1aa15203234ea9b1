import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SectionHeader } from "@/components/SectionHeader";
import type { Action } from "@/utils/action";

interface SectionProps {
    title: string;
    action?: Action;
    className?: string;
    children: ReactNode;
}

export function Section({ title, action, className, children }: SectionProps): ReactElement {
    return (
        <View className={className}>
            <SectionHeader title={title} action={action} />
            {children}
        </View>
    );
}
