export { TempoScreen as default } from "@/screens/toolkit/tempo/TempoScreen";
