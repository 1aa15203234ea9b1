import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Artwork } from "@/components/Artwork";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { getCoverAsset } from "@/systems/soundscape/covers";
import type { Preset } from "@/systems/soundscape/preset";
import { loadPreset } from "@/systems/soundscape/presetLoading";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { COLORS } from "@/theme/colors";

export function PresetRow({ preset, subtitle }: { preset: Preset; subtitle: string }): ReactElement {
    const isLoaded = useValue(() => soundscape$.id.get() === preset.id);

    return (
        <ListRow
            role="radio"
            aria-checked={isLoaded}
            className="shrink grow py-1.5"
            title={preset.name}
            subtitle={subtitle}
            leading={<Artwork source={getCoverAsset(preset.coverId)} className="size-12 rounded-[10px]" />}
            trailing={isLoaded && <Icon name="checkmark" color={COLORS.link} />}
            onPress={() => loadPreset(preset)}
        />
    );
}
