import type { ReactElement } from "react";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";

interface ShortcutCardProps {
    icon: IconName;
    iconColor: string;
    title: string;
    subtitle: string;
    onPress: () => void;
}

/** A small card for a Grid, which fills its row's height. */
export function ShortcutCard({ icon, iconColor, title, subtitle, onPress }: ShortcutCardProps): ReactElement {
    return (
        <TouchableCard label={`${title}, ${subtitle}`} className="grow" onPress={onPress}>
            <Icon name={icon} size={24} color={iconColor} />
            <Text className="pt-1.5 font-semibold">{title}</Text>
            <Text variant="caption">{subtitle}</Text>
        </TouchableCard>
    );
}
