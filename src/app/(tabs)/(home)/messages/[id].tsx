export { MessageScreen as default } from "@/screens/inbox/MessageScreen";
