import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/components/Icon";
import { RibbonPicture } from "@/components/RibbonPicture";
import { ScrollBody } from "@/components/ScrollBody";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLayout } from "@/hooks/useLayout";
import { mergeClasses } from "@/utils/mergeClasses";

interface ResultBodyProps {
    icon: IconName;
    title: string;
    message: string;
    children: ReactNode;
}

/** What follows a form: an announcement, then a summary and what to do next. */
export function ResultBody({ icon, title, message, children }: ResultBodyProps): ReactElement {
    const { isPhoneLandscape } = useLayout();
    useAnnouncement(`${title}. ${message}`);

    return (
        <ScrollBody className={isPhoneLandscape ? "flex-row items-center gap-6" : "max-w-[480px] justify-center gap-6"}>
            <View role="alert" className={mergeClasses("items-center gap-2", isPhoneLandscape && "flex-1")}>
                <RibbonPicture icon={icon} />
                <Text role="heading" variant="headline" className="pt-2 text-center">
                    {title}
                </Text>
                <Text className="max-w-full text-center text-muted">{message}</Text>
            </View>
            <View className={mergeClasses("gap-2", isPhoneLandscape && "flex-1")}>{children}</View>
        </ScrollBody>
    );
}
