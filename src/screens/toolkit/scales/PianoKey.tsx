import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getPitchClass, isInKey, type MusicalKey } from "@/music/scales";
import { formatSpokenName, spellNote } from "@/music/spelling";
import { isTouchPress } from "@/screens/toolkit/isTouchPress";
import type { KeyLayout } from "@/screens/toolkit/scales/keyboardLayout";
import { TOOL_COLORS } from "@/screens/toolkit/toolColors";
import { heldNotes$, playVoicing } from "@/systems/toolkit/scalesTool";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

const KEY_ROLES = {
    root: { description: "root", whiteKeyColor: TOOL_COLORS.scales, blackKeyColor: TOOL_COLORS.scales },
    inScale: { description: "in the scale", whiteKeyColor: "#d9f5ef", blackKeyColor: "#137a6d" },
    outsideScale: { description: "outside the scale", whiteKeyColor: "#393a3f", blackKeyColor: COLORS.raised },
};

interface PianoKeyProps {
    layout: KeyLayout;
    musicalKey: MusicalKey;
    isChordTone: boolean;
}

function getKeyRole(midiNote: number, musicalKey: MusicalKey): keyof typeof KEY_ROLES {
    if (getPitchClass(midiNote) === musicalKey.root) {
        return "root";
    }
    return isInKey(midiNote, musicalKey) ? "inScale" : "outsideScale";
}

/** The keyboard's gesture handles touches. The key itself answers only a screen reader or a hardware keyboard. */
export function PianoKey({ layout, musicalKey, isChordTone }: PianoKeyProps): ReactElement {
    const { midiNote, isBlack, left, top, width, height } = layout;
    const isHeld = useValue(() => heldNotes$.get().includes(midiNote));
    const { name, octave } = spellNote(midiNote, musicalKey);
    const role = getKeyRole(midiNote, musicalKey);
    const { description, whiteKeyColor, blackKeyColor } = KEY_ROLES[role];
    const restingColor = isBlack ? blackKeyColor : whiteKeyColor;
    const labelColor = isBlack && role === "inScale" && !isHeld ? COLORS.foreground : COLORS.canvas;
    const playNote = (): void => playVoicing([midiNote]);

    return (
        <Touchable
            label={`${formatSpokenName(name)} ${octave}, ${description}`}
            testID={isHeld ? "held-key" : undefined}
            className={mergeClasses(
                "absolute px-px active:opacity-100",
                isBlack && "z-10 rounded-b-[8px] bg-canvas px-0.5 pb-0.5",
            )}
            style={{
                left: `${100 * left}%`,
                top: `${100 * top}%`,
                width: `${100 * width}%`,
                height: `${100 * height}%`,
            }}
            onAccessibilityTap={playNote}
            onPress={(event) => !isTouchPress(event) && playNote()}
        >
            <View
                className={mergeClasses(
                    "flex-1 items-center justify-end gap-1 pb-1.5",
                    isBlack ? "rounded-b-[6px]" : "rounded-[7px]",
                )}
                style={{ backgroundColor: isHeld ? COLORS.link : restingColor }}
            >
                {isChordTone && <View className="size-2 rounded-full" style={{ backgroundColor: labelColor }} />}
                {(role !== "outsideScale" || isHeld) && (
                    <Text
                        selectable={false}
                        maxFontSizeMultiplier={1.3}
                        className="font-semibold text-[12px] leading-4"
                        style={{ color: labelColor }}
                    >
                        {name}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}
