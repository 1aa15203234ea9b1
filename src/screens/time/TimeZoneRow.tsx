import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { TimeZoneSheet } from "@/screens/time/TimeZoneSheet";
import { formatTimeZone } from "@/systems/time/formatTime";
import { timeSettings$, timeZoneOverride$ } from "@/systems/time/timeSettings";
import { COLORS } from "@/theme/colors";

export function TimeZoneRow(): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const zoneText = useValue(() => formatTimeZone(timeSettings$.timeZone.get(), Date.now()));
    const followsDevice = useValue(timeZoneOverride$) === null;

    return (
        <>
            <ListRow
                icon="globe-outline"
                title="Time zone"
                subtitle={followsDevice ? `${zoneText}, same as this device` : zoneText}
                trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
                onPress={() => setIsSheetOpen(true)}
            />
            <TimeZoneSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
    );
}
