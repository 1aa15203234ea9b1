export { ScalesScreen as default } from "@/screens/toolkit/scales/ScalesScreen";
