export { ReleaseScreen as default } from "@/screens/music/ReleaseScreen";
