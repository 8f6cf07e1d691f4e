export { AgentJobScreen as default } from "@/screens/agent/agent-job-screen";
