import type { ReactElement } from "react";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { mergeClasses } from "@/utils/mergeClasses";

export function FieldError({ message, className }: { message?: string; className?: string }): ReactElement | null {
    useAnnouncement(message);

    return message ? (
        <Text role="alert" variant="caption" className={mergeClasses("text-danger", className)}>
            {message}
        </Text>
    ) : null;
}
