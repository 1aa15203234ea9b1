import { createFakeAudioServices } from "@test/fakes/fakeAudioServices";
import { createFakeCoachingServices } from "@test/fakes/fakeCoachingServices";
import { createFakeContentServices } from "@test/fakes/fakeContentServices";
import { registerServices, SLEEP_TIMER_MINUTES } from "@/services/services";

function createFakeServices() {
    return {
        ...createFakeAudioServices(),
        ...createFakeCoachingServices(),
        ...createFakeContentServices(),
        apiBaseUrl: "https://api.slowlight.test",
        sleepTimerMinutes: [1, ...SLEEP_TIMER_MINUTES],
        shareText: jest.fn(async (_message: string) => {}),
    };
}

/** The services of the running test. */
export let fakeServices: ReturnType<typeof createFakeServices>;

export function registerFakeServices() {
    fakeServices = createFakeServices();
    registerServices(fakeServices);
}
