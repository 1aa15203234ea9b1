import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { FieldError } from "@/components/FieldError";

test("a screen reader announces an error once, when it appears", () => {
    render(<FieldError />);

    screen.rerender(<FieldError message="Enter your name." />);
    screen.rerender(<FieldError message="Enter your name." />);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Enter your name."]]);
});
