export { ProductScreen as default } from "@/screens/shop/ProductScreen";
