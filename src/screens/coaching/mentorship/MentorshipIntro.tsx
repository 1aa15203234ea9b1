import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { useLayout } from "@/hooks/useLayout";
import { ArtworkCard } from "@/screens/coaching/ArtworkCard";
import { type Fact, FactList } from "@/screens/coaching/FactList";
import { mergeClasses } from "@/utils/mergeClasses";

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
                title="Finish what you start"
                subtitle="Work on your own tracks with Slowlight."
                className={mergeClasses("pt-8", isTablet && "min-h-56", isLandscape && "grow")}
            />
            {isTablet && (
                <Card>
                    <FactList facts={FACTS} />
                </Card>
            )}
        </>
    );
}
