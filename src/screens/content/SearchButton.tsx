import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { openRoute } from "@/utils/navigation";

export function SearchButton(): ReactElement {
    return <IconButton icon="search" label="Search" onPress={() => openRoute("/search")} />;
}
