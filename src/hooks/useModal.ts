import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

const openModalCount$ = observable(0);

/** While isOpen, Android's back button calls onClose and useIsModalOpen is true. */
export function useModal(isOpen: boolean, onClose: () => void): void {
    const handleBackPress = useEffectEvent((): boolean => {
        onClose();
        return true;
    });

    useEffect(() => {
        if (!isOpen) {
            return;
        }
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
        openModalCount$.set((count) => count + 1);
        return () => {
            subscription.remove();
            openModalCount$.set((count) => count - 1);
        };
    }, [isOpen]);
}

export function useIsModalOpen(): boolean {
    return useValue(() => openModalCount$.get() > 0);
}
