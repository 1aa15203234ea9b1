import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { getLayerInstruments } from "@/audio/bank/manifest";
import { findInstrument } from "@/audio/graph/decodedBank";
import { KEYBOARD_LAYER_IDS } from "@/audio/toolkit/keyboard";
import { Chip } from "@/components/Chip";
import { OptionList } from "@/components/OptionList";
import { Sheet } from "@/components/Sheet";
import { useLayout } from "@/hooks/useLayout";
import { selectInstrument } from "@/systems/toolkit/scalesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";

const KEYBOARD_INSTRUMENTS = KEYBOARD_LAYER_IDS.flatMap((layer) =>
    getLayerInstruments(layer).map((instrument) => ({ ...instrument, layer })),
);

const INSTRUMENT_OPTIONS = KEYBOARD_INSTRUMENTS.map((instrument) => ({ value: instrument, label: instrument.label }));

export function InstrumentPicker(): ReactElement {
    const { hasLargeText } = useLayout();
    const { layer, id } = useValue(toolSettings$.instrument);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const instrument = findInstrument(KEYBOARD_INSTRUMENTS, layer, id);

    return (
        <>
            <Chip
                label={instrument.label}
                aria-label={`Instrument: ${instrument.label}`}
                trailingIcon="chevron-down"
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet isOpen={isSheetOpen} title="Instrument" onClose={() => setIsSheetOpen(false)}>
                <OptionList
                    label="Instrument"
                    columnCount={hasLargeText ? 1 : 2}
                    options={INSTRUMENT_OPTIONS}
                    value={instrument}
                    onChange={selectInstrument}
                />
            </Sheet>
        </>
    );
}
