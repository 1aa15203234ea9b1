import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import { Icon, type IconName } from "@/components/Icon";
import { LAYER_COLORS } from "@/theme/colors";

const RIBBONS = [
    { color: LAYER_COLORS.dust, path: "M0 26C50 4 90 20 130 28S210 40 260 14" },
    { color: LAYER_COLORS.pluck, path: "M0 56C40 22 84 30 130 44S214 62 260 34" },
    { color: LAYER_COLORS.pad, path: "M0 48C44 78 90 62 130 50S206 30 260 66" },
    { color: LAYER_COLORS.sub, path: "M0 80C50 90 92 74 130 66S210 60 260 82" },
];

export function RibbonPicture({ icon }: { icon: IconName }): ReactElement {
    const gradientIdPrefix = useId();

    return (
        <View aria-hidden className="items-center justify-center">
            <Svg width={260} height={96} fill="none">
                {RIBBONS.map(({ color, path }, index) => (
                    <G key={color}>
                        <Defs>
                            <LinearGradient id={`${gradientIdPrefix}${index}`}>
                                <Stop offset={0} stopColor={color} stopOpacity={0} />
                                <Stop offset={0.5} stopColor={color} />
                                <Stop offset={1} stopColor={color} stopOpacity={0} />
                            </LinearGradient>
                        </Defs>
                        <Path d={path} stroke={`url(#${gradientIdPrefix}${index})`} strokeWidth={9} opacity={0.14} />
                        <Path d={path} stroke={`url(#${gradientIdPrefix}${index})`} strokeWidth={1.75} />
                    </G>
                ))}
            </Svg>
            <View className="absolute size-[72px] items-center justify-center rounded-full border border-white/10 bg-raised">
                <Icon name={icon} size={30} />
            </View>
        </View>
    );
}
