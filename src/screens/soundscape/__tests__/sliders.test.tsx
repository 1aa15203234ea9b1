import { renderApp, TABLET_WINDOW } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { soundscape$ } from "@/systems/soundscape/soundscape";

const padValue$ = soundscape$.mix.controls.pad.value;

function getPadSlider() {
    return screen.getByRole("adjustable", { name: "Pad" });
}

/** Drags on a track of 200 pt. */
async function dragPadSlider(translation) {
    fireEvent(getPadSlider(), "layout", { nativeEvent: { layout: { width: 200, height: 200 } } });
    const origin = { translationX: 0, translationY: 0 };
    await act(async () => {
        fireGestureHandler(getByGestureTestId("Pad"), [
            { state: State.BEGAN, ...origin },
            { state: State.ACTIVE, ...origin },
            { state: State.ACTIVE, ...origin, ...translation },
        ]);
        jest.runAllTicks();
    });
}

beforeEach(() => padValue$.set(50));

test("a drag changes the value relative to where it was", async () => {
    await renderApp("/soundscape");

    await dragPadSlider({ translationX: 40 });

    expect(padValue$.get()).toBe(70);
});

test("dragging a tablet's fader past the top stops at 100", async () => {
    await renderApp("/soundscape", TABLET_WINDOW);

    await dragPadSlider({ translationY: -500 });

    expect(padValue$.get()).toBe(100);
});

test("a screen reader adjusts a slider in steps of five", async () => {
    await renderApp("/soundscape");

    fireEvent(getPadSlider(), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

    expect(padValue$.get()).toBe(45);
});
