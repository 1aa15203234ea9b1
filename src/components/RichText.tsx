import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { mergeClasses } from "@/utils/mergeClasses";
import { parseRichText, type TextBlock } from "@/utils/richText";

interface RichTextProps {
    source: string;
    /** Larger type with more leading, for text that is the screen's subject. */
    isArticle?: boolean;
}

export function RichText({ source, isArticle }: RichTextProps): ReactElement {
    const renderBlock = ({ type, text, index }: TextBlock): ReactElement => {
        if (type === "heading") {
            return (
                <Text key={index} selectable role="heading" variant="lead" className="-mb-1.5 pt-3 font-semibold">
                    {text}
                </Text>
            );
        }
        if (type === "quote") {
            return (
                <View key={index} className="my-3 border-link border-l-2 pl-4">
                    <Text selectable variant="headline" className="font-light leading-[32px]">
                        {text}
                    </Text>
                </View>
            );
        }
        return (
            <Text
                key={index}
                selectable
                variant={isArticle ? "lead" : "body"}
                className={mergeClasses("text-white/80", isArticle ? "leading-[28px]" : "leading-[23px]")}
            >
                {text}
            </Text>
        );
    };

    return <View className={isArticle ? "gap-4" : "gap-3"}>{parseRichText(source).map(renderBlock)}</View>;
}
