export { TabStackLayout as default } from "@/screens/shell/TabStackLayout";

// A deep link opens above its tab's first screen.
export const unstable_settings = {
    home: { anchor: "index" },
    create: { anchor: "create" },
    music: { anchor: "music" },
    learn: { anchor: "learn" },
    shop: { anchor: "shop" },
};
