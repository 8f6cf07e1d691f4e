export { AgentTabs as default } from "@/screens/agent/agent-tabs";
