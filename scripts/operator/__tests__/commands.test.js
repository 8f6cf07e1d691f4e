import { test } from "@shayyal/backend/__tests__/helpers/test-backend";
import { createUser } from "@shayyal/backend/__tests__/helpers/users";
import { execaNode } from "execa";
import { expect } from "vitest";

const email = "huda@example.com";

const runScript = (name, scriptArguments) =>
  execaNode(new URL(`../../${name}.js`, import.meta.url), scriptArguments, {
    reject: false,
    nodeOptions: []
  });

const runInProject = ({ firestore }, name, scriptArguments) =>
  runScript(name, ["--project", firestore.projectId, ...scriptArguments]);

test("grant-agent changes the role in the named project", async ({ backend }) => {
  const userId = await createUser(backend, "customer", { email });

  await runInProject(backend, "grant-agent", [email]);

  expect((await backend.getDocument(`users/${userId}`)).role).toBe("agent");
});

test("revoke-agent prints the restored role", async ({ backend }) => {
  await createUser(backend, "customer", { email, role: "agent", previousRole: "driver" });

  const result = await runInProject(backend, "revoke-agent", [email]);

  expect(result).toMatchObject({ exitCode: 0, stdout: "huda@example.com has role driver" });
});

test("set-prices prints the resulting prices", async ({ backend }) => {
  const { stdout } = await runInProject(backend, "set-prices", ["tow", "--nonRollingFee", "70"]);

  expect(stdout).toBe("tow: base 100, perKm 6, nonRollingFee 70");
});

test("a command without --project fails with its usage", async () => {
  expect(await runScript("grant-agent", [email])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("Usage: npm run agent:grant -- --project PROJECT_ID EMAIL")
  });
});
