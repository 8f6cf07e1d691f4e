import { expect, test } from "vitest";

import { READ_OPERATIONS } from "./helpers/read-operations.js";
import { RULES_SOURCE, setUpRules } from "./helpers/rules-environment.js";
import { WRITE_OPERATIONS } from "./helpers/write-operations.js";

const { getAllowedCallers, projectId } = setUpRules();

/** Returns the line numbers of the top-level expressions that evaluated to true. */
async function getGrantingLineNumbers() {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:ruleCoverage`
  );
  const { report } = await response.json();
  return report
    .filter(({ values = [] }) => values.some(({ value }) => value.boolValue))
    .map(({ sourcePosition }) => sourcePosition.line);
}

test("every allow statement grants an operation of the access tests", async () => {
  const allowStatements = RULES_SOURCE.split("\n")
    .map((text, index) => ({ lineNumber: index + 1, text: text.trim() }))
    .filter(({ text }) => text.startsWith("allow "));

  for (const operation of [...READ_OPERATIONS, ...WRITE_OPERATIONS]) {
    await getAllowedCallers(operation, operation.allowedCallers);
  }

  const lineNumbers = await getGrantingLineNumbers();
  expect(allowStatements).not.toEqual([]);
  expect(allowStatements.filter(({ lineNumber }) => !lineNumbers.includes(lineNumber))).toEqual([]);
});
