export interface Option<Value> {
    value: Value;
    label: string;
}

/** Props of a control that selects one of several options. */
export interface SingleChoiceProps<Value> {
    /** What a screen reader announces for the group. */
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}
