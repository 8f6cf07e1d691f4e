import { grantAgentRole } from "./operator/agent-role.js";
import { runOperatorCommand } from "./operator/run-operator-command.js";

await runOperatorCommand({
  usage: "npm run agent:grant -- --project PROJECT_ID EMAIL",
  async execute(firestore, email) {
    await grantAgentRole(firestore, email);
    return `${email} has role agent`;
  }
});
