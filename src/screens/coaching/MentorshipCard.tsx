import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ShortcutCard } from "@/components/ShortcutCard";
import { applicationDraft$, latestApplication$ } from "@/systems/coaching/mentorship/application";
import { LAYER_COLORS } from "@/theme/colors";
import { openRoute } from "@/utils/navigation";

function describeProgress(): string {
    if (latestApplication$.get()?.status === "submitted") {
        return "Application received";
    }
    return applicationDraft$.goals.get() === "" ? "Six weeks · apply" : "Continue your draft";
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
