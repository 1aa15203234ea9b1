import { AppState, type AppStateStatus } from "react-native";

/** Calls the listeners that are subscribed to React Native's mocked AppState. */
export function changeAppState(state: AppStateStatus) {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    AppState.currentState = state;
    for (const [index, [eventName, handleChange]] of [...calls].entries()) {
        if (eventName === "change" && results[index].value.remove.mock.calls.length === 0) {
            handleChange(state);
        }
    }
}

afterEach(() => {
    AppState.currentState = "active";
});
