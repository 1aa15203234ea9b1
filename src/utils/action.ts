/** A next step that a toast, notice, header or empty state offers as a button. */
export interface Action {
    label: string;
    onPress: () => void;
}
