import type { ReactElement } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/ListRow";
import { NameForm } from "@/components/NameForm";
import { Sheet } from "@/components/Sheet";
import { TakeDetails } from "@/screens/takes/TakeDetails";
import { confirmAndDeleteTake, renameTake } from "@/systems/takes/takeActions";
import type { Take } from "@/systems/takes/takes";

/** Leaves room for the default name of a preset whose own name has 40 characters. */
const MAX_NAME_LENGTH = 80;

export interface TakeSheetState {
    take: Take;
    view: "menu" | "rename";
}

interface TakeSheetProps {
    /** null while closed. */
    state: TakeSheetState | null;
    onChange: (state: TakeSheetState | null) => void;
}

export function TakeSheet({ state, onChange }: TakeSheetProps): ReactElement {
    const closeSheet = (): void => onChange(null);

    return (
        <Sheet
            isOpen={state !== null}
            title={state?.view === "menu" ? state.take.name : "Rename take"}
            closeLabel="Cancel"
            onClose={closeSheet}
        >
            {state?.view === "menu" && (
                <>
                    <TakeDetails take={state.take} />
                    <View className="gap-1">
                        <ListRow
                            icon="create-outline"
                            title="Rename"
                            onPress={() => onChange({ ...state, view: "rename" })}
                        />
                        <ListRow
                            isDestructive
                            icon="trash-outline"
                            title="Delete"
                            onPress={() => {
                                closeSheet();
                                void confirmAndDeleteTake(state.take);
                            }}
                        />
                    </View>
                </>
            )}
            {state?.view === "rename" && (
                <NameForm
                    initialName={state.take.name}
                    maxLength={MAX_NAME_LENGTH}
                    submitLabel="Save name"
                    onSubmit={(name) => {
                        renameTake(state.take, name);
                        closeSheet();
                    }}
                />
            )}
        </Sheet>
    );
}
