export { SoundscapeScreen as default } from "@/screens/soundscape/SoundscapeScreen";
