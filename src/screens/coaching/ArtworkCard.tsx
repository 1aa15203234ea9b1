import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { applyOpacity } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

const SUBJECTS = {
    coaching: { label: "One-to-one coaching", artwork: require("@assets/covers/treeline.jpg"), shadeColor: "#041a1a" },
    mentorship: {
        label: "Six-week mentorship",
        artwork: require("@assets/covers/ember-range.jpg"),
        shadeColor: "#1e0a18",
    },
};

interface ArtworkCardProps {
    subject: keyof typeof SUBJECTS;
    title: string;
    subtitle: string;
    className?: string;
    children?: ReactNode;
}

export function ArtworkCard({ subject, title, subtitle, className, children }: ArtworkCardProps): ReactElement {
    const { label, artwork, shadeColor } = SUBJECTS[subject];

    return (
        <Card className={mergeClasses("justify-end pt-12", className)}>
            <Image
                aria-hidden
                accessibilityLabel=""
                source={artwork}
                contentPosition={{ top: "60%", left: "50%" }}
                className="absolute inset-0"
            />
            <LinearGradient
                colors={[applyOpacity(shadeColor, 0.35), applyOpacity(shadeColor, 0.85)]}
                className="absolute inset-0"
            />
            <Text variant="label" className="text-foreground">
                {label}
            </Text>
            <Text role="heading" variant="headline">
                {title}
            </Text>
            <Text variant="caption" className="text-white/85">
                {subtitle}
            </Text>
            {children}
        </Card>
    );
}
