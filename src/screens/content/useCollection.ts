import { useValue } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";
import { type CollectionName, type Content, content$ } from "@/systems/content/content";

export function useCollection<Name extends CollectionName>(name: Name): Content[Name] {
    return useValue(() => (content$.get() as Content)[name]);
}

/** Returns the item whose id is the route's id parameter. */
export function useRouteItem<Item extends { id: string }>(collection: { items: Item[] } | undefined): Item | undefined {
    const { id } = useLocalSearchParams<{ id: string }>();
    return collection?.items.find((item) => item.id === id);
}
