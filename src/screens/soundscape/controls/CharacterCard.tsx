import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { MACRO_IDS } from "@/audio/soundscape/mix";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { MacroSlider } from "@/screens/soundscape/controls/MacroSlider";
import { SoundsSheet } from "@/screens/soundscape/controls/SoundsSheet";
import { mergeClasses } from "@/utils/mergeClasses";

export function CharacterCard({ className }: { className?: string }): ReactElement {
    const [isSoundsSheetOpen, setIsSoundsSheetOpen] = useState(false);

    return (
        <Card className={mergeClasses("justify-between pt-0 pr-0.5 pb-1", className)}>
            <View className="flex-row flex-wrap items-center justify-between pr-3">
                <Text variant="label">Character</Text>
                <Button variant="link" label="Choose sounds" onPress={() => setIsSoundsSheetOpen(true)} />
            </View>
            {MACRO_IDS.map((macroId) => (
                <MacroSlider key={macroId} macroId={macroId} />
            ))}
            <SoundsSheet isOpen={isSoundsSheetOpen} onClose={() => setIsSoundsSheetOpen(false)} />
        </Card>
    );
}
