import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import { VirtualList } from "@/components/VirtualList";

const ROW_HEIGHT = 100;

/**
 * Gives every VirtualList the window's size, and its rows a height. Jest has no layout pass, so until then a list
 * mounts no rows, and they take no presses.
 */
export async function layoutLists() {
    const { width, height } = Dimensions.get("window");
    for (const list of screen.UNSAFE_queryAllByType(VirtualList)) {
        const scrollView = list.findByType(ScrollView);
        fireEvent(scrollView, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
        const rows = scrollView.findAll(({ type, props }: typeof list) => String(type) === "View" && props.onLayout);
        act(() => {
            for (const row of rows) {
                row.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width, height: ROW_HEIGHT } } });
            }
        });
    }
    await act(() => jest.advanceTimersByTimeAsync(100));
}
