import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

interface GridProps {
    columnCount: number;
    gap?: number;
    children: ReactNode;
}

/** Equal-width columns for a short, fixed set of children. A child with the grow class fills its row's height. */
export function Grid({ columnCount, gap = 12, children }: GridProps): ReactElement {
    return (
        <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child) => (
                    // Just under 100%, because rounding would otherwise wrap the last column.
                    <View key={child.key} style={{ width: `${99.99 / columnCount}%`, padding: gap / 2 }}>
                        {child}
                    </View>
                ))}
        </View>
    );
}
