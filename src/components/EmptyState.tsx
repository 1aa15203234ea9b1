import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { RibbonPicture } from "@/components/RibbonPicture";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import type { Action } from "@/utils/action";
import { mergeClasses } from "@/utils/mergeClasses";

interface EmptyStateProps {
    /** An icon, drawn over ribbons of light, or a picture of the screen's own. */
    picture: IconName | ReactElement;
    title: string;
    message: string;
    action?: Action;
}

/** Fills the space of missing content: an empty list, a failed request or a finished form. */
export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
    const { isPhoneLandscape } = useLayout();

    return (
        <View
            className={mergeClasses(
                "grow items-center justify-center gap-x-8 gap-y-4 px-4",
                isPhoneLandscape ? "flex-row flex-wrap content-center py-2" : "pt-6 pb-12",
            )}
        >
            {typeof picture === "string" ? <RibbonPicture icon={picture} /> : picture}
            <View className="max-w-80 items-center gap-2">
                <Text role="heading" variant="heading" className="text-center">
                    {title}
                </Text>
                <Text className="text-center text-muted">{message}</Text>
                {action && <Button className="mt-3 min-w-32" {...action} />}
            </View>
        </View>
    );
}
