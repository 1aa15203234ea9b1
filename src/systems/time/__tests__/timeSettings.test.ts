import { BERLIN_TIME_SETTINGS } from "@test/fakes/fakeCoachingServices";
import { fakeServices } from "@test/fakes/fakeServices";
import { isInForeground$ } from "@/systems/connection/connection";
import { loadPersistedState } from "@/systems/storage/persistedState";
import { formatDate } from "@/systems/time/formatTime";
import { startTimeSystem } from "@/systems/time/startTimeSystem";
import { readDeviceTimeSettings, timeSettings$, timeZoneOverride$ } from "@/systems/time/timeSettings";

test.each([
    ["en-US", "Jan 14"],
    ["en-GB", "14 Jan"],
    ["de-DE", "14 Jan"],
])("a device set to %s shows %s", (languageTag, expectedDate) => {
    fakeServices.getTimeSettings.mockReturnValue({ ...BERLIN_TIME_SETTINGS, languageTag });

    readDeviceTimeSettings();

    expect(formatDate("2027-01-14T12:00:00Z", "short", timeSettings$.get())).toBe(expectedDate);
});

test("a zone that changed in the background applies on return", () => {
    const stopSystem = startTimeSystem();
    isInForeground$.set(false);
    fakeServices.getTimeSettings.mockReturnValue({ ...BERLIN_TIME_SETTINGS, timeZone: "Asia/Tokyo" });

    isInForeground$.set(true);
    stopSystem();

    expect(timeSettings$.get().timeZone).toBe("Asia/Tokyo");
});

test("the override replaces the device's zone, also after a relaunch", async () => {
    readDeviceTimeSettings();
    timeZoneOverride$.set("Pacific/Auckland");

    await loadPersistedState();

    expect(timeSettings$.get().timeZone).toBe("Pacific/Auckland");
});

test("a stored zone that the device does not know falls back to the device's zone", async () => {
    readDeviceTimeSettings();
    timeZoneOverride$.set("Mars/Olympus_Mons");

    await loadPersistedState();

    expect(timeSettings$.get().timeZone).toBe("Europe/Berlin");
});
