export { AgentThreadScreen as default } from "@/screens/agent/agent-thread-screen";
