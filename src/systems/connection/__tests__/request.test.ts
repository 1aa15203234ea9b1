import { createErrorResponse, withholdResponse } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { validate as isUuid } from "uuid";
import { checkHealth, listBookings } from "@/api/generated";
import { isInForeground$ } from "@/systems/connection/connection";
import { getDeviceId } from "@/systems/connection/deviceId";
import { sendRequest } from "@/systems/connection/request";
import { getServerTimeMs } from "@/systems/connection/serverClock";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-09T12:00:00Z") }));
afterEach(() => isInForeground$.set(true));

async function getFailure(handleRequest) {
    fakeServices.server.setHandler("GET /health", handleRequest);
    return (await sendRequest(() => checkHealth())).failure;
}

test("a request fails as offline without being sent", async () => {
    fakeServices.network.setOnline(false);

    expect(await getFailure(() => ({}))).toMatchObject({ kind: "offline" });
    expect(fakeServices.server.getRequests()).toEqual([]);
});

test("a background request is sent although the app was last offline", async () => {
    fakeServices.network.setOnline(false);
    isInForeground$.set(false);

    expect(await getFailure(() => ({}))).toBeUndefined();
});

test("a request times out after 15 s", async () => {
    const onFailure = jest.fn();
    void getFailure(withholdResponse).then(onFailure);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }));
});

test("a refused connection means that the server is unreachable", async () => {
    expect((await sendRequest(() => checkHealth())).failure).toMatchObject({ kind: "unreachable" });
});

test.each([
    ["a server error", createErrorResponse(503, { code: "service_unavailable", message: "Unavailable." })],
    ["a proxy's error page", createErrorResponse(403, "<h1>Forbidden</h1>")],
    ["a captive portal's page", "<h1>Sign in to the Wi-Fi</h1>"],
])("%s means that the server is unreachable", async (_description, response) => {
    expect(await getFailure(() => response)).toMatchObject({ kind: "unreachable" });
});

test("a refusal carries the server's code, field and message", async () => {
    const body = { code: "invalid_input", field: "email", message: "Enter an e-mail address." };

    expect(await getFailure(() => createErrorResponse(422, body))).toMatchObject({ kind: "refused", ...body });
});

test("a 429 says when to try again", async () => {
    const body = { code: "rate_limited", message: "Too many requests.", retryAfterSeconds: 1450 };

    const failure = await getFailure(() => createErrorResponse(429, body));

    expect(failure).toMatchObject({ kind: "rateLimited", message: expect.stringContaining("in 25 minutes") });
});

test("the device id is a UUID that is created once", () => {
    const deviceId = getDeviceId();

    expect(isUuid(deviceId)).toBe(true);
    expect(getDeviceId()).toBe(deviceId);
});

test("only an operation that declares the device id sends it", async () => {
    await sendRequest(() => checkHealth());
    await sendRequest(() => listBookings());

    const sentIds = fakeServices.server.getRequests().map(({ headers }) => headers["X-Device-Id"]);
    expect(sentIds).toEqual([undefined, getDeviceId()]);
});

test("the server's time follows the Date header, not the device's clock", async () => {
    fakeServices.server.setClockOffset(3_600_000);
    fakeServices.server.setHandler("GET /health", () => ({}));

    await sendRequest(() => checkHealth());

    expect(getServerTimeMs()).toBe(Date.parse("2027-01-09T13:00:00Z"));
});
