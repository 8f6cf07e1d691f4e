export { ReassignScreen as default } from "@/screens/agent/reassign-screen";
