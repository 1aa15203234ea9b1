export { ArticleScreen as default } from "@/screens/story/ArticleScreen";
