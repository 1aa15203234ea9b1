import type { ReactElement } from "react";
import { View } from "react-native";
import { RichText } from "@/components/RichText";
import { DetailHeading } from "@/screens/content/DetailHeading";
import { DetailScreen } from "@/screens/content/DetailScreen";

const PRIVACY_TEXT = [
    "## What stays on this device",
    "Your takes, presets, downloads, searches, notification choices and which messages you have read. The app sends " +
        "none of them anywhere, and it never uses the microphone.",
    "## What the server receives",
    "A random number made at first launch stands in for an account, so that only this device sees its sessions. The " +
        "server stores it only with the times you hold, your bookings and your applications.",
    "When you book or apply, the artist’s team receives what you type in the form, and a booking also keeps your " +
        "time zone. Payment happens outside the app, which never sees a card number.",
    "Like any server, it sees your network address, and uses it to limit repeated bookings.",
    "## Other services",
    "Streaming services, stores, video hosts and the video call have privacy policies of their own. The app contacts " +
        "one only when you open its link or play its video.",
    "## Erasing your data",
    "Erase my data, in Settings, removes your name, e-mail address, goals and applications from the server. A " +
        "scrambled form of the address remains, only to remember that the free consultation was used.",
].join("\n\n");

export function PrivacyScreen(): ReactElement {
    return (
        <DetailScreen title="Privacy">
            <View className="w-full max-w-[600px] gap-3 self-center pt-3">
                <DetailHeading label="About" title="Privacy" details="No accounts, no ads, no tracking." />
                <RichText isArticle source={PRIVACY_TEXT} />
            </View>
        </DetailScreen>
    );
}
