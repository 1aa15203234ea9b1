import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ShortcutCard } from "@/components/ShortcutCard";
import { hasDraftToContinue, latestApplication$ } from "@/systems/coaching/mentorship/application";
import { LAYER_COLORS } from "@/theme/colors";
import { openRoute } from "@/utils/navigation";

function describeProgress(): string {
    if (hasDraftToContinue()) {
        return "Continue your draft";
    }
    return latestApplication$.get()?.status === "submitted" ? "Application received" : "Six weeks · apply";
}

export function MentorshipCard(): ReactElement {
    const subtitle = useValue(describeProgress);

    return (
        <ShortcutCard
            icon="compass-outline"
            iconColor={LAYER_COLORS.tech}
            title="Mentorship"
            subtitle={subtitle}
            onPress={() => openRoute("/mentorship")}
        />
    );
}
