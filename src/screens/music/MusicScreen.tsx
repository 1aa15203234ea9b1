import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { useLayout } from "@/hooks/useLayout";
import { SearchButton } from "@/screens/content/SearchButton";
import { TileGrid } from "@/screens/content/TileGrid";
import { useCollection } from "@/screens/content/useCollection";
import { useFilter } from "@/screens/content/useFilter";
import { ReleaseTile } from "@/screens/music/ReleaseTile";
import { openRoute } from "@/utils/navigation";

export function MusicScreen(): ReactElement {
    const { isTablet } = useLayout();
    const releases = useCollection("releases")?.items ?? [];
    const projects = useCollection("settings")?.projects ?? [];
    const projectOptions = projects.map(({ id, name }) => ({ value: id, label: name }));
    const { filteredItems, filterValue, filterChips } = useFilter(releases, projectOptions, ({ project }) => project);

    return (
        <Screen isTabRoot title="Music" actions={<SearchButton />}>
            {filterChips}
            <TileGrid
                key={filterValue}
                collectionName="releases"
                items={filteredItems}
                minTileWidth={isTablet ? 180 : 130}
                aspectRatio={1}
                renderTile={(release) => <ReleaseTile release={release} />}
                empty={{
                    picture: "disc-outline",
                    title: "No releases yet",
                    message: "Albums appear here as they come out. The soundscape plays in the meantime.",
                    action: { label: "Open the soundscape", onPress: () => openRoute("/soundscape") },
                }}
            />
        </Screen>
    );
}
