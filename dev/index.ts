import "@expo/metro-runtime";
import { Platform } from "react-native";

// Each branch is required lazily, because each imports modules that throw on the other platform.
if (Platform.OS === "web") {
    const {
        startBrowserPreview,
    }: typeof import("./browser/startBrowserPreview") = require("./browser/startBrowserPreview");
    void startBrowserPreview();
} else {
    const { startPhoneBuild }: typeof import("./phone/startPhoneBuild") = require("./phone/startPhoneBuild");
    startPhoneBuild();
}
