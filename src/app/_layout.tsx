import { ErrorScreen } from "@/screens/shell/ErrorScreen";

export { ErrorMessage as ErrorBoundary } from "@/screens/shell/ErrorMessage";
export { RootLayout as default } from "@/screens/shell/RootLayout";

export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ErrorScreen };
