import type { ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { copyText } from "@/systems/clipboard/copyText";
import { COLORS } from "@/theme/colors";

/** Copies the link, for a student who joins from the computer that runs their DAW. */
export function MeetingLink({ meetingUrl }: { meetingUrl: string }): ReactElement {
    return (
        <Touchable
            label="Copy meeting link"
            className="flex-row items-center gap-2"
            onPress={() => copyText(meetingUrl, "Link copied")}
        >
            <Icon name="link-outline" size={16} color={COLORS.muted} />
            <Text variant="caption" numberOfLines={1} className="flex-1">
                {meetingUrl.replace(/^https?:\/\//, "")}
            </Text>
            <Icon name="copy-outline" size={16} color={COLORS.link} />
        </Touchable>
    );
}
