export { ThreadsScreen as default } from "@/screens/agent/threads-screen";
