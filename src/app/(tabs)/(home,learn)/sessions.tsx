export { SessionsScreen as default } from "@/screens/coaching/sessions/SessionsScreen";
