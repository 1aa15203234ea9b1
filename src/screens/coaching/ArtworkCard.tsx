import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { applyOpacity, COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

const SUBJECTS = {
    coaching: { label: "One-to-one coaching", artwork: require("@assets/covers/treeline.jpg") },
    mentorship: { label: "Six-week mentorship", artwork: require("@assets/covers/ember-range.jpg") },
};

const SCRIM_COLORS = [applyOpacity(COLORS.canvas, 0.25), applyOpacity(COLORS.canvas, 0.8)] as const;

interface ArtworkCardProps {
    subject: keyof typeof SUBJECTS;
    title: string;
    subtitle: string;
    className?: string;
    children?: ReactNode;
}

export function ArtworkCard({ subject, title, subtitle, className, children }: ArtworkCardProps): ReactElement {
    return (
        <Card className={mergeClasses("justify-end pt-12", className)}>
            <Image aria-hidden accessibilityLabel="" source={SUBJECTS[subject].artwork} className="absolute inset-0" />
            <LinearGradient colors={SCRIM_COLORS} className="absolute inset-0" />
            <Text variant="label" className="text-foreground">
                {SUBJECTS[subject].label}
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
