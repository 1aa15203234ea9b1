export { PresetLinkScreen as default } from "@/screens/soundscape/PresetLinkScreen";
