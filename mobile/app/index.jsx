export { EntryRedirect as default } from "@/screens/root/entry-redirect";
