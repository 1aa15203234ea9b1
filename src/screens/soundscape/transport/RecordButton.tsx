import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { TimedButton } from "@/screens/soundscape/transport/TimedButton";
import { recording$, startRecording, stopRecording } from "@/systems/takes/recording";
import { COLORS } from "@/theme/colors";

export function RecordButton(): ReactElement {
    const isRecording = useValue(recording$.isActive);

    return (
        <TimedButton isRunning={isRecording} seconds$={recording$.elapsedSec} color={COLORS.danger}>
            <IconButton
                icon={isRecording ? "stop" : "ellipse"}
                label={isRecording ? "Stop recording" : "Record"}
                color={COLORS.record}
                className={isRecording ? "bg-record/25" : undefined}
                onPress={() => (isRecording ? stopRecording() : startRecording())}
            />
        </TimedButton>
    );
}
