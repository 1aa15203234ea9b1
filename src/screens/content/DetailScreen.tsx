import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, {
    interpolate,
    useAnimatedScrollHandler,
    useAnimatedStyle,
    useSharedValue,
} from "react-native-reanimated";
import { BackButton } from "@/components/BackButton";
import { Text } from "@/components/Text";
import { useContentInsets } from "@/hooks/useContentInsets";
import { useLayout } from "@/hooks/useLayout";
import { Backdrop, type BackdropProps } from "@/screens/content/Backdrop";

const HEADER_HEIGHT = 60;
const LANDSCAPE_HEADER_HEIGHT = 48;
const HEADER_FADE_SCROLL_RANGE = [8, 56];

interface DetailScreenProps extends BackdropProps {
    /** Appears in the header once the page has scrolled. */
    title: string;
    actions?: ReactNode;
    children: ReactNode;
}

/** A scrolling page lit by its picture, under a header that starts transparent. */
export function DetailScreen({ title, actions, children, ...backdropProps }: DetailScreenProps): ReactElement {
    const contentInsets = useContentInsets();
    const headerHeight = useLayout().isPhoneLandscape ? LANDSCAPE_HEADER_HEIGHT : HEADER_HEIGHT;
    const scrollY = useSharedValue(0);
    const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));
    const headerStyle = useAnimatedStyle(() => ({
        opacity: interpolate(scrollY.get(), HEADER_FADE_SCROLL_RANGE, [0, 1], "clamp"),
    }));

    return (
        <View className="flex-1 bg-canvas">
            <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10" style={contentInsets}>
                <Animated.View style={[{ position: "absolute", inset: 0 }, headerStyle]}>
                    <View aria-hidden className="flex-1 border-divider border-b bg-canvas" style={contentInsets}>
                        <View className="flex-1 justify-center px-[72px]">
                            <Text variant="lead" numberOfLines={1} className="text-center font-semibold">
                                {title}
                            </Text>
                        </View>
                    </View>
                </Animated.View>
                <View className="flex-row items-center justify-between px-4" style={{ height: headerHeight }}>
                    <BackButton />
                    {actions}
                </View>
            </View>
            <Animated.ScrollView tabIndex={0} onScroll={handleScroll} contentContainerStyle={{ flexGrow: 1 }}>
                <Backdrop {...backdropProps} />
                <View style={contentInsets}>
                    <View className="px-4 pb-8" style={{ paddingTop: headerHeight }}>
                        {children}
                    </View>
                </View>
            </Animated.ScrollView>
        </View>
    );
}
