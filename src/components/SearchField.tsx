import type { ReactElement } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { COLORS } from "@/theme/colors";

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends TextInputProps {
    /** What a screen reader announces. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
    return (
        <View className="flex-row items-center rounded-control bg-raised pl-3">
            <Icon name="search" size={18} color={COLORS.muted} />
            <TextInput
                role="searchbox"
                aria-label={label}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                keyboardAppearance="dark"
                disableFullscreenUI
                maxLength={MAX_QUERY_LENGTH}
                maxFontSizeMultiplier={2}
                placeholderTextColor={COLORS.muted}
                selectionColor={COLORS.accent}
                className="min-h-11 min-w-0 flex-1 px-2 font-sans text-[15px] text-foreground outline-none"
                {...props}
            />
            {props.value !== "" && (
                <IconButton
                    variant="plain"
                    icon="close-circle"
                    color={COLORS.muted}
                    label="Clear search"
                    onPress={() => props.onChangeText("")}
                />
            )}
        </View>
    );
}
