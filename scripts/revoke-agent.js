import { revokeAgentRole } from "./operator/agent-role.js";
import { runOperatorCommand } from "./operator/run-operator-command.js";

await runOperatorCommand({
  usage: "npm run agent:revoke -- --project PROJECT_ID EMAIL",
  async execute(firestore, email) {
    return `${email} has role ${await revokeAgentRole(firestore, email)}`;
  }
});
