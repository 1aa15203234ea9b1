import type { ReactElement } from "react";
import { Sheet, type SheetVisibility } from "@/components/Sheet";
import { TimeZoneList } from "@/screens/time/TimeZoneList";
import { timeZoneOverride$ } from "@/systems/time/timeSettings";

export function TimeZoneSheet({ isOpen, onClose }: SheetVisibility): ReactElement {
    const selectTimeZone = (timeZone: string | null): void => {
        timeZoneOverride$.set(timeZone);
        onClose();
    };

    return (
        <Sheet isOpen={isOpen} title="Time zone" onClose={onClose}>
            <TimeZoneList onSelect={selectTimeZone} />
        </Sheet>
    );
}
