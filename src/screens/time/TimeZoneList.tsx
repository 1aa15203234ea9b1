import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import { formatTimeZoneCity, formatUtcOffset } from "@/systems/time/formatTime";
import { deviceTimeSettings$, timeZoneOverride$ } from "@/systems/time/timeSettings";
import { searchTimeZones } from "@/systems/time/timeZoneSearch";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

/** onSelect receives null for the device's zone. */
export function TimeZoneList({ onSelect }: { onSelect: (timeZone: string | null) => void }): ReactElement {
    const [query, setQuery] = useState("");
    const [nowMs] = useState(Date.now);
    const deviceTimeZone = useValue(deviceTimeSettings$.timeZone);
    const selectedTimeZone = useValue(timeZoneOverride$);
    const matches = searchTimeZones(query);
    const isSelectionListed =
        selectedTimeZone === null || matches.some(({ timeZone }) => timeZone === selectedTimeZone);

    const renderOption = (timeZone: string | null, subtitle?: string): ReactElement => (
        <ListRow
            key={timeZone}
            role="radio"
            aria-checked={timeZone === selectedTimeZone}
            title={timeZone === null ? "Same as this device" : formatTimeZoneCity(timeZone)}
            subtitle={subtitle}
            className={mergeClasses("rounded-control px-3", timeZone === selectedTimeZone && "bg-accent/15")}
            trailing={
                <>
                    {timeZone === selectedTimeZone && <Icon name="checkmark" size={18} color={COLORS.link} />}
                    <Text variant="caption">{formatUtcOffset(timeZone ?? deviceTimeZone, nowMs)}</Text>
                </>
            }
            onPress={() => onSelect(timeZone)}
        />
    );

    return (
        <>
            <SearchField
                label="Search time zones"
                placeholder="City or country"
                value={query}
                onChangeText={setQuery}
            />
            {/* The minimum height keeps the sheet from collapsing as the matches narrow. */}
            <View role="radiogroup" aria-label="Time zones" className="min-h-80">
                {query === "" && renderOption(null, formatTimeZoneCity(deviceTimeZone))}
                {query === "" && !isSelectionListed && renderOption(selectedTimeZone)}
                {matches.map(({ timeZone, description }) => renderOption(timeZone, description))}
                {matches.length === 0 && (
                    <Text className="py-8 text-center text-muted">Nothing found. Try a country or a larger city.</Text>
                )}
            </View>
        </>
    );
}
