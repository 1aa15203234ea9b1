export { NotesScreen as default } from "@/screens/toolkit/notes/NotesScreen";
