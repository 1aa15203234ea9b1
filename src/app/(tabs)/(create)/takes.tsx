export { TakesScreen as default } from "@/screens/takes/TakesScreen";
