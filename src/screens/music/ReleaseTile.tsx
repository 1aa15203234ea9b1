import type { ReactElement } from "react";
import type { Release } from "@/api/generated";
import { ContentImage } from "@/screens/content/ContentImage";
import { Tile } from "@/screens/content/Tile";
import { useCollection } from "@/screens/content/useCollection";
import { describeRelease } from "@/systems/content/descriptions";
import { openRoute } from "@/utils/navigation";

export function ReleaseTile({ release }: { release: Release }): ReactElement {
    const subtitle = describeRelease(release, useCollection("settings"));

    return (
        <Tile title={release.title} subtitle={subtitle} onPress={() => openRoute(`/releases/${release.id}`)}>
            <ContentImage image={release.cover} placeholderIcon="disc-outline" className="aspect-square w-full" />
        </Tile>
    );
}
