export { LicensesScreen as default } from "@/screens/settings/LicensesScreen";
