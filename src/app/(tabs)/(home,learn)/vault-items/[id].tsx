export { VaultItemScreen as default } from "@/screens/vault/VaultItemScreen";
