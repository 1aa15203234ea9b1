import { createEmailAddress, fillContactForm, pressButton } from "../support/booking";
import { setNetworkCondition } from "../support/network";
import { expect, test } from "./fixtures";

test("the mentorship application", async ({ page, captureScreen }) => {
    await page.goto("/mentorship");
    await expect(page.getByRole("textbox", { name: "Name" })).toBeVisible();
    await captureScreen("mentorship");

    await pressButton(page, "Send application");
    await captureScreen("mentorship-errors");

    await fillContactForm(page, createEmailAddress());
    await page.getByRole("radio", { name: "Intermediate" }).click();
    await setNetworkCondition(page, "offline");
    await page.getByText("Send it when you’re back online").scrollIntoViewIfNeeded();
    await captureScreen("mentorship-offline");

    await setNetworkCondition(page, "unreachable");
    await pressButton(page, "Send application");
    await captureScreen("mentorship-unreachable");

    await setNetworkCondition(page, "online");
    await pressButton(page, "Retry");
    await expect(page.getByRole("heading", { name: "Received" })).toBeVisible();
    await captureScreen("mentorship-received");
});
