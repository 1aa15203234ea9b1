import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { OptionList } from "@/components/OptionList";
import type { Option } from "@/components/option";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { applicationDraft$, type ExperienceLevel } from "@/systems/coaching/mentorship/application";

const LEVELS: Option<ExperienceLevel | null>[] = [
    { value: "new", label: "New" },
    { value: "intermediate", label: "Intermediate" },
    { value: "advanced", label: "Advanced" },
];

export function LevelField({ errorMessage }: { errorMessage?: string }): ReactElement {
    const level = useValue(applicationDraft$.level);
    const LevelPicker = useLayout().hasLargeText ? OptionList : SegmentedControl;

    return (
        <View className="gap-1.5">
            <Text variant="caption" className="font-medium">
                Experience
            </Text>
            <LevelPicker
                label="Experience"
                options={LEVELS}
                value={level}
                onChange={(selectedLevel) => applicationDraft$.level.set(selectedLevel)}
            />
            <FieldError message={errorMessage} />
        </View>
    );
}
