import rawTimeZones from "@vvo/tzdb/raw-time-zones.json";
import MiniSearch from "minisearch";
import { formatTimeZoneCity } from "@/systems/time/formatTime";
import { isTimeZoneSupported } from "@/systems/time/zonedTime";

interface TimeZoneMatch {
    timeZone: string;
    description: string;
}

const MAX_MATCH_COUNT = 20;

const SUGGESTED_TIME_ZONES = [
    "America/Los_Angeles",
    "America/Chicago",
    "America/New_York",
    "America/Sao_Paulo",
    "Europe/London",
    "Europe/Berlin",
    "Africa/Johannesburg",
    "Asia/Kolkata",
    "Asia/Tokyo",
    "Australia/Sydney",
    "Pacific/Auckland",
];

const ZONES = [
    { timeZone: "UTC", city: "UTC", description: "Coordinated Universal Time", keywords: "GMT" },
    ...rawTimeZones.map(({ name, countryName, alternativeName, abbreviation, mainCities, group }) => ({
        timeZone: name,
        city: formatTimeZoneCity(name),
        description: `${countryName} · ${alternativeName}`,
        keywords: [abbreviation, ...mainCities, ...group.map(formatTimeZoneCity)].join(" "),
    })),
];

let searchIndex: MiniSearch | undefined;

function createSearchIndex(): MiniSearch {
    const index = new MiniSearch({
        idField: "timeZone",
        fields: ["city", "description", "keywords", "timeZone"],
        processTerm: (term) => term.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase(),
        searchOptions: {
            prefix: true,
            combineWith: "AND",
            boost: { city: 3 },
            boostDocument: (timeZone) => (SUGGESTED_TIME_ZONES.includes(timeZone) ? 3 : 1),
        },
    });
    index.addAll(ZONES);
    return index;
}

function findTimeZoneNames(query: string): string[] {
    if (query.trim() === "") {
        return SUGGESTED_TIME_ZONES;
    }
    searchIndex ??= createSearchIndex();
    return searchIndex.search(query).map(({ id }) => id);
}

/** Matches cities, countries, zone names and abbreviations. An empty query gives a few zones around the world. */
export function searchTimeZones(query: string): TimeZoneMatch[] {
    return findTimeZoneNames(query)
        .slice(0, MAX_MATCH_COUNT)
        .filter(isTimeZoneSupported)
        .flatMap((name) => ZONES.filter(({ timeZone }) => timeZone === name));
}
