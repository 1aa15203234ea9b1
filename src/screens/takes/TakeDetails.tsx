import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { getWavByteCount } from "@/audio/wav/wavFormat";
import { Text } from "@/components/Text";
import { getTakeDurationSec, type Take } from "@/systems/takes/takes";
import { formatClockTime, formatDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { formatByteCount, formatDuration } from "@/utils/format";

export function TakeDetails({ take }: { take: Take }): ReactElement {
    const date = useValue(() => formatDate(take.createdAt, "longWithYear", timeSettings$.get()));
    const time = useValue(() => formatClockTime(take.createdAt, timeSettings$.get()));

    return (
        <Text variant="caption">
            {date}, {time} · {formatDuration(getTakeDurationSec(take))} ·{" "}
            {formatByteCount(getWavByteCount(take.frameCount))}
        </Text>
    );
}
