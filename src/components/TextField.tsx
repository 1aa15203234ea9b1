import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

interface TextFieldProps extends TextInputProps {
    label: string;
    /** Shown opposite the label, such as "Optional" or a character count. */
    hint?: string;
    errorMessage?: string;
    ref?: Ref<TextInput>;
}

export function TextField({ label, hint, errorMessage, className, ...props }: TextFieldProps): ReactElement {
    return (
        <View className="gap-1.5">
            <View className="flex-row justify-between gap-3">
                <Text variant="caption" className="shrink font-medium">
                    {label}
                </Text>
                <Text variant="caption" isTabular className="text-subtle">
                    {hint}
                </Text>
            </View>
            <TextInput
                aria-label={label}
                keyboardAppearance="dark"
                maxFontSizeMultiplier={2}
                placeholderTextColor={COLORS.subtle}
                selectionColor={COLORS.accent}
                textAlignVertical={props.multiline ? "top" : "center"}
                className={mergeClasses(
                    "min-h-12 rounded-control border bg-raised px-3.5 py-3 font-sans text-[16px] text-foreground outline-none",
                    errorMessage ? "border-danger focus:border-danger" : "border-divider focus:border-accent",
                    props.multiline && "min-h-28",
                    className,
                )}
                {...props}
            />
            <FieldError message={errorMessage} />
        </View>
    );
}
