export { AgentJobsScreen as default } from "@/screens/agent/agent-jobs-screen";
