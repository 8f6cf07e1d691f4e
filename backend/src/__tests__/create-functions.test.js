import { expect } from "vitest";

import { createFunctions } from "../create-functions.js";
import { CALLABLE_CASES } from "./helpers/callable-cases.js";
import { getOutcome, getTimeAt, test } from "./helpers/test-backend.js";
import { createUser } from "./helpers/users.js";

const PROFILE_CASES = CALLABLE_CASES.filter(({ roles }) => roles);

/** Returns the sorted names of the functions whose deployment manifest matches `predicate`. */
function findFunctionNames(predicate) {
  const functions = createFunctions({ signInSecrets: ["CODE_SECRET"] });
  return Object.keys(functions)
    .filter((name) => predicate(functions[name].__endpoint))
    .sort();
}

test("CALLABLE_CASES lists every callable", () => {
  expect(findFunctionNames((endpoint) => endpoint.callableTrigger)).toEqual(
    CALLABLE_CASES.map(({ name }) => name).sort()
  );
});

test("every function is deployed to europe-west1", () => {
  expect(findFunctionNames(({ region }) => region?.[0] !== "europe-west1")).toEqual([]);
});

test("only the functions that route have 512 MiB and low concurrency", () => {
  const isSizedForRouting = ({ availableMemoryMb, concurrency }) =>
    availableMemoryMb === 512 && concurrency === 4;

  expect(findFunctionNames(isSizedForRouting)).toEqual(["createJob", "getRoute"]);
});

test("only the functions that hash an email bind the sign-in secrets", () => {
  expect(findFunctionNames((endpoint) => endpoint.secretEnvironmentVariables?.length)).toEqual([
    "deleteAccount",
    "requestCode",
    "verifyCode"
  ]);
});

test("processDeadlines runs every minute, with time to wait through that minute", () => {
  expect(createFunctions({ signInSecrets: [] }).processDeadlines.__endpoint).toMatchObject({
    scheduleTrigger: { schedule: "* * * * *" },
    timeoutSeconds: 120
  });
});

test("only sign-in accepts a signed-out caller", async ({ backend }) => {
  for (const { name, input, isPublic } of CALLABLE_CASES) {
    const outcome = await getOutcome(backend.call(name, null, input));

    expect(outcome === "unauthenticated", name).toBe(!isPublic);
  }
});

test("a caller with a missing or deleted profile is refused", async ({ backend }) => {
  const deletedId = await createUser(backend, "customer", { deletedAt: getTimeAt(0) });

  for (const { name, input } of PROFILE_CASES) {
    expect(await getOutcome(backend.call(name, "new-user", input)), name).toBe("profile_required");
    expect(await getOutcome(backend.call(name, deletedId, input)), name).toBe("profile_required");
  }
});

test.for(["customer", "driver", "agent"])(
  "the %s role reaches only its own callables",
  async (role, { backend }) => {
    const userId = await createUser(backend, role);

    for (const { name, input, roles } of PROFILE_CASES) {
      const outcome = await getOutcome(backend.call(name, userId, input));

      expect(outcome === "forbidden", name).toBe(!roles.includes(role));
    }
  }
);

test("getServerTime returns the clock's time", async ({ backend }) => {
  expect(await backend.call("getServerTime", "new-user")).toEqual({ timeMs: 1803888000000 });
});
