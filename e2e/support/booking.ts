import { randomUUID } from "node:crypto";
import { type APIRequestContext, expect, type Locator, type Page } from "@playwright/test";
import type { Slot, SlotKind } from "@/api/generated";
import { API_URL } from "./environment";

export function createEmailAddress(): string {
    return `mika.${randomUUID().slice(0, 6)}@example.com`;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
    await page.getByRole("button", { name, exact: true }).click();
}

export function getTimeButtons(page: Page): Locator {
    return page.getByRole("radiogroup", { name: "Open times" }).getByRole("radio");
}

/** Selects the last open date of the next month, which is always far enough ahead to be cancelled. */
export async function selectLateDate(page: Page): Promise<void> {
    await pressButton(page, "Next month");
    await page
        .getByRole("radio", { name: /day \d/, disabled: false })
        .last()
        .click();
}

/** Holds the selected date's first time of kind, and returns its slot. */
export async function holdFirstSlot(page: Page, kind: SlotKind): Promise<Slot> {
    await page.getByRole("radio", { name: kind === "consult" ? "Consultation" : "Coaching session" }).click();
    const holdResponse = page.waitForResponse(
        (response) => response.url().endsWith("/hold") && response.request().method() === "POST",
    );
    await getTimeButtons(page).first().click();
    await expect(page.getByRole("timer")).toBeVisible();
    return (await holdResponse).json();
}

export async function fillContactForm(page: Page, email: string): Promise<void> {
    await page.getByRole("textbox", { name: "Name" }).fill("Mika Sato");
    await page.getByRole("textbox", { name: "E-mail" }).fill(email);
    await page.getByRole("textbox", { name: "Goals" }).fill("My pads turn to mud as soon as I add a second layer.");
}

/** Goes from the calendar to the submitted form, and returns the slot. */
export async function submitBooking(page: Page, kind: SlotKind, email = createEmailAddress()): Promise<Slot> {
    const slot = await holdFirstSlot(page, kind);
    await pressButton(page, "Continue");
    await fillContactForm(page, email);
    await pressButton(page, kind === "consult" ? "Book free consultation" : "Continue to payment");
    return slot;
}

/** Answers on the checkout page of the development server's fake gateway. */
export async function answerCheckout(page: Page, answer: "Approve" | "Decline"): Promise<void> {
    const popup = page.context().waitForEvent("page");
    await pressButton(page, /^Pay /);
    const checkoutPage = await popup;
    await checkoutPage.getByRole("button", { name: answer }).click();
    await expect(checkoutPage.getByRole("button", { name: answer })).toBeHidden();
    await checkoutPage.close();
}

/** What any other device sees. */
export async function listOpenSlots(request: APIRequestContext): Promise<Slot[]> {
    return (await request.get(`${API_URL}/slots`)).json();
}
