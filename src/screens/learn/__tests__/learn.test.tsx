import { pressControl, renderContent } from "@test/content/renderContent";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

test("the course card opens the course app", async () => {
    await renderContent("/learn");

    await pressControl(/^Beginner course/);

    expect(Linking.openURL).toHaveBeenCalledWith("slowlight-course://start");
});

test("without the course app, a message says to install it", async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No app handles the URL"));
    await renderContent("/learn");

    await pressControl(/^Beginner course/);

    expect(screen.getByText("Install the course app to open the course.")).toBeOnTheScreen();
});

test("without a course link there is no course card", async () => {
    await renderContent("/learn", { settings: { projects: [], courseUrl: null } });

    expect(screen.queryByText("Beginner course")).toBeNull();
});
