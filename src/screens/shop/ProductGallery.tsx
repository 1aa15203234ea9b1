import { type ReactElement, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import type { Image } from "@/api/generated";
import { Touchable } from "@/components/Touchable";
import { ContentImage } from "@/screens/content/ContentImage";
import { mergeClasses } from "@/utils/mergeClasses";

/** Pictures that page sideways, with a thumbnail for each. */
export function ProductGallery({ images, width }: { images: Image[]; width: number }): ReactElement {
    const scrollViewRef = useRef<ScrollView>(null);
    const [pageIndex, setPageIndex] = useState(0);

    const scrollToPage = (index: number, animated: boolean): void => {
        scrollViewRef.current?.scrollTo({ x: index * width, animated });
    };

    return (
        <View className="gap-2.5" style={{ width }}>
            <View className="overflow-hidden rounded-card">
                <ScrollView
                    ref={scrollViewRef}
                    horizontal
                    pagingEnabled
                    tabIndex={0}
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={50}
                    onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
                    // A rotation changes the page width, and with it the offset of the current page.
                    onContentSizeChange={() => scrollToPage(pageIndex, false)}
                >
                    {images.map((image) => (
                        <View key={image.mediumUrl} style={{ width }}>
                            <ContentImage isLarge image={image} className="aspect-video w-full rounded-none" />
                        </View>
                    ))}
                </ScrollView>
            </View>
            {images.length > 1 && (
                <View role="radiogroup" aria-label="Pictures" className="flex-row flex-wrap gap-1.5">
                    {images.map((image, index) => (
                        <Touchable
                            key={image.mediumUrl}
                            role="radio"
                            label={`Picture ${index + 1} of ${images.length}`}
                            aria-checked={index === pageIndex}
                            className={mergeClasses(
                                "rounded-control border-2 p-0.5",
                                index === pageIndex ? "border-foreground" : "border-transparent",
                            )}
                            onPress={() => scrollToPage(index, true)}
                        >
                            <ContentImage image={image} className="aspect-video h-10 rounded-lg" />
                        </Touchable>
                    ))}
                </View>
            )}
        </View>
    );
}
