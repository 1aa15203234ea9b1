import type { IconName } from "@/components/Icon";

export interface Destination {
    label: string;
    icon: IconName;
    /** The route group of the tab that holds the screen. */
    group: string;
    screen: string;
}

export const TABS: (Destination & { selectedIcon: IconName })[] = [
    { label: "Home", icon: "home-outline", selectedIcon: "home", group: "(home)", screen: "index" },
    { label: "Create", icon: "options-outline", selectedIcon: "options", group: "(create)", screen: "create" },
    { label: "Music", icon: "disc-outline", selectedIcon: "disc", group: "(music)", screen: "music" },
    { label: "Learn", icon: "school-outline", selectedIcon: "school", group: "(learn)", screen: "learn" },
    { label: "Shop", icon: "bag-handle-outline", selectedIcon: "bag-handle", group: "(shop)", screen: "shop" },
];

export const LIBRARY_DESTINATIONS: Destination[] = [
    { label: "Inbox", icon: "mail-outline", group: "(home)", screen: "inbox" },
    { label: "My Sessions", icon: "calendar-outline", group: "(learn)", screen: "sessions" },
    { label: "Vault", icon: "archive-outline", group: "(learn)", screen: "vault" },
    { label: "Story", icon: "book-outline", group: "(home)", screen: "story" },
    { label: "Settings", icon: "settings-outline", group: "(home)", screen: "settings" },
];
