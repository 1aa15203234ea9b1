export { ErrorScreen as ErrorBoundary } from "@/screens/shell/ErrorScreen";
export { RootLayout as default } from "@/screens/shell/RootLayout";

export const unstable_settings = { anchor: "(tabs)" };
