import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads message aloud when it appears or changes. VoiceOver and TalkBack announce nothing for role="alert". */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
