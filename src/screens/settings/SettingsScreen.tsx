import type { ReactElement } from "react";
import { View } from "react-native";
import { Grid } from "@/components/Grid";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { useColumnCount } from "@/hooks/useColumnCount";
import { EraseDataRow } from "@/screens/coaching/EraseDataRow";
import { TopicSwitches } from "@/screens/inbox/TopicSwitches";
import { AboutRows } from "@/screens/settings/AboutRows";
import { ClearDownloadsRow } from "@/screens/settings/ClearDownloadsRow";
import { MixingSwitch } from "@/screens/settings/MixingSwitch";
import { SettingsGroup } from "@/screens/settings/SettingsGroup";
import { TimeZoneRow } from "@/screens/time/TimeZoneRow";

export function SettingsScreen(): ReactElement {
    const columnCount = Math.min(2, useColumnCount(340));

    return (
        <Screen title="Settings">
            <ScrollBody className="pt-3">
                <Grid columnCount={columnCount} gap={20}>
                    <View className="gap-5">
                        <SettingsGroup title="Notifications">
                            <TopicSwitches />
                        </SettingsGroup>
                        <SettingsGroup title="Sound">
                            <MixingSwitch />
                        </SettingsGroup>
                    </View>
                    <View className="gap-5">
                        <SettingsGroup title="Dates and times">
                            <TimeZoneRow />
                        </SettingsGroup>
                        <SettingsGroup title="Your data">
                            <ClearDownloadsRow />
                            <EraseDataRow />
                        </SettingsGroup>
                        <SettingsGroup title="About">
                            <AboutRows />
                        </SettingsGroup>
                    </View>
                </Grid>
            </ScrollBody>
        </Screen>
    );
}
