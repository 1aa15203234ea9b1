import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { useLayout } from "@/hooks/useLayout";
import { ArtworkCard } from "@/screens/coaching/ArtworkCard";
import { type Fact, FactList } from "@/screens/coaching/FactList";

const FACTS: Fact[] = [
    { icon: "create-outline", text: "Applying is free, and your draft is saved as you type" },
    { icon: "mail-outline", text: "Slowlight reads it and replies by e-mail" },
];

export function MentorshipIntro(): ReactElement {
    const { isTablet, isLandscape } = useLayout();

    return (
        <>
            <ArtworkCard
                subject="mentorship"
                title="From sketches to finished music"
                subtitle="Six weeks on your own tracks with Slowlight."
                className={isTablet ? "min-h-72 grow" : undefined}
            />
            {(isTablet || isLandscape) && (
                <Card>
                    <FactList facts={FACTS} />
                </Card>
            )}
        </>
    );
}
