import { serverTimestamp } from "firebase/firestore";
import { describe, expect, test } from "vitest";

import { USERS } from "./helpers/documents.js";
import { READ_OPERATIONS } from "./helpers/read-operations.js";
import { setUpRules } from "./helpers/rules-environment.js";
import { WRITE_OPERATIONS } from "./helpers/write-operations.js";

const { getAllowedCallers, mergeAsServer } = setUpRules();

const operations = [...READ_OPERATIONS, ...WRITE_OPERATIONS];

describe("each caller", () => {
  for (const operation of operations) {
    test(`${operation.name}: ${operation.allowedCallers.join(", ") || "nobody"}`, async () => {
      expect(await getAllowedCallers(operation)).toEqual(operation.allowedCallers);
    });
  }
});

describe("a deleted user", () => {
  const tombstones = Object.fromEntries(
    Object.keys(USERS).map((userId) => [`users/${userId}`, { deletedAt: serverTimestamp() }])
  );

  for (const operation of operations.filter(({ allowedCallers }) => allowedCallers.length > 0)) {
    const { name, allowedCallers, allowedDeletedCallers = [] } = operation;

    test(`${name}: ${allowedDeletedCallers.join(", ") || "nobody"}`, async () => {
      await mergeAsServer(tombstones);
      const deletedCallers = allowedCallers.filter((caller) => caller in USERS);

      expect(await getAllowedCallers(operation, deletedCallers)).toEqual(allowedDeletedCallers);
    });
  }
});
