import { randomUUID } from "node:crypto";
import type { APIRequestContext } from "@playwright/test";
import type { Slot, SlotKind } from "@/api/generated";
import { PRODUCTION_URL } from "./productionServer";

const GOALS =
    "My pads turn to mud as soon as I add a second layer.\n\nI have eleven sketches and want to finish three of them as an EP this spring.";

interface Student {
    name: string;
    email: string;
}

/** Returns the id of what was created. */
async function postAsDevice(request: APIRequestContext, deviceId: string, apiPath: string, data = {}): Promise<string> {
    const headers = { "X-Device-Id": deviceId, "Idempotency-Key": randomUUID() };
    const response = await request.post(PRODUCTION_URL + apiPath, { headers, data, failOnStatusCode: true });
    return (await response.json()).id;
}

/** Books the earliest open slot of kind on the production server. */
export async function bookFirstSlot(
    request: APIRequestContext,
    kind: SlotKind,
    student: Student,
): Promise<{ bookingId: string; slot: Slot }> {
    const slots: Slot[] = await (await request.get(`${PRODUCTION_URL}/slots`)).json();
    const [slot] = slots.filter((candidate) => candidate.kind === kind);
    const deviceId = randomUUID();
    await postAsDevice(request, deviceId, `/slots/${slot.id}/hold`);
    const form = { ...student, slotId: slot.id, goals: GOALS, timeZone: "America/New_York" };
    return { bookingId: await postAsDevice(request, deviceId, "/bookings", form), slot };
}

export async function applyForMentorship(request: APIRequestContext, student: Student): Promise<void> {
    const form = { ...student, level: "intermediate", goals: GOALS, sampleUrl: "https://sounds.example.com/sketch-4" };
    await postAsDevice(request, randomUUID(), "/applications", form);
}
