import { observable } from "@legendapp/state";

/** Whether the device has a network. It does not say that the server is reachable. */
export const isOnline$ = observable(true);

export const isInForeground$ = observable(true);
