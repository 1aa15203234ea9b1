export { FullScreenVisualizer as default } from "@/screens/soundscape/FullScreenVisualizer";
