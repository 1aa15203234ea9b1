import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

/** Gives every VirtualList the window's size. Jest has no layout pass, so until then a list mounts no rows. */
export async function layoutLists() {
    const { width, height } = Dimensions.get("window");
    for (const list of await screen.findAllByTestId("virtual-list")) {
        fireEvent(list, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
    }
    await act(() => jest.advanceTimersByTimeAsync(100));
}
