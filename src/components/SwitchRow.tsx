import { Motion } from "@legendapp/motion";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/ListRow";
import { mergeClasses } from "@/utils/mergeClasses";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            title={title}
            subtitle={subtitle}
            onPress={() => onChange(!isOn)}
            trailing={
                <View className={mergeClasses("w-12 rounded-full p-0.5", isOn ? "bg-accent" : "bg-track")}>
                    <Motion.View
                        className="size-6 rounded-full bg-foreground"
                        animate={{ x: isOn ? THUMB_TRAVEL : 0 }}
                        transition={{ type: "timing", duration: 140 }}
                    />
                </View>
            }
        />
    );
}
