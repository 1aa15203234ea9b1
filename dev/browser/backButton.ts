import { BackHandler } from "react-native";

/** react-native-web has no BackHandler, so the Escape key stands in for Android's back button. */
export function bindEscapeToBackButton(): void {
    BackHandler.addEventListener = (eventName, handleBackPress) => {
        const handleKeyUp = ({ key, timeStamp }: KeyboardEvent): void => {
            if (key === "Escape") {
                handleBackPress({ type: eventName, timeStamp });
            }
        };
        document.addEventListener("keyup", handleKeyUp);
        return { remove: () => document.removeEventListener("keyup", handleKeyUp) };
    };
}
