import { Portal } from "@gorhom/portal";
import { AnimatePresence, Motion } from "@legendapp/motion";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { SheetPanel, type SheetPanelProps } from "@/components/SheetPanel";
import { useModal } from "@/hooks/useModal";

export interface SheetVisibility {
    isOpen: boolean;
    onClose: () => void;
}

/**
 * A modal panel above the tabs. Its children mount in the portal host, one render after their owner and outside the
 * navigator. Keep a text field's state in a child component, or its cursor jumps.
 */
export function Sheet({ isOpen, ...panelProps }: SheetVisibility & SheetPanelProps): ReactElement {
    useModal(isOpen, panelProps.onClose);

    return (
        <Portal>
            <AnimatePresence>
                {isOpen ? (
                    <Motion.View
                        key="sheet"
                        className="absolute inset-0"
                        initial={{ opacity: 0 }}
                        animate={{ opacity: 1 }}
                        exit={{ opacity: 0 }}
                        transition={{ type: "timing", duration: 160 }}
                    >
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            className="absolute inset-0 bg-black/60"
                            onPress={panelProps.onClose}
                        />
                        <SheetPanel {...panelProps} />
                    </Motion.View>
                ) : null}
            </AnimatePresence>
        </Portal>
    );
}
