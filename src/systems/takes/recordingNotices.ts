import type { Toast } from "@/systems/overlays/toast";
import type { Action } from "@/utils/action";
import { openRoute } from "@/utils/navigation";

const SAVED_NOTICES = {
    stopped: { tone: "success", message: "Take saved" },
    sleepTimer: { tone: "info", message: "The sleep timer ended the recording. Your take is saved." },
    durationLimit: { tone: "info", message: "Recording stopped at the 60-minute limit. Your take is saved." },
    lowStorage: { tone: "error", message: "Recording stopped: less than 200 MB is free. Your take is saved." },
    writeError: { tone: "error", message: "Recording stopped: couldn’t write to storage. The audio so far is saved." },
} satisfies Record<string, Toast>;

export type RecordingEndReason = keyof typeof SAVED_NOTICES;

export const START_FAILURE_NOTICES = {
    lowStorage: { tone: "error", message: "Can’t record: less than 200 MB is free. Free up some storage." },
    writeError: { tone: "error", message: "Can’t record: couldn’t write to storage." },
} satisfies Record<string, Toast>;

export const VIEW_TAKES_ACTION: Action = { label: "View", onPress: () => openRoute("/takes") };

export function getEndNotice(reason: RecordingEndReason, hasAudio: boolean): Toast {
    if (hasAudio) {
        return { ...SAVED_NOTICES[reason], action: VIEW_TAKES_ACTION };
    }
    return reason === "writeError"
        ? START_FAILURE_NOTICES.writeError
        : { tone: "info", message: "Nothing was recorded" };
}
