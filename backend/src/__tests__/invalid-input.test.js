import fc from "fast-check";
import { expect } from "vitest";

import { CALLABLE_CASES } from "./helpers/callable-cases.js";
import { readAllDocuments, test } from "./helpers/test-backend.js";
import { createUser } from "./helpers/users.js";

const nonFiniteNumbers = fc.constantFrom(NaN, Infinity, -Infinity);
const containers = fc.oneof(
  fc.array(fc.jsonValue({ maxDepth: 1 })),
  fc.record({ unexpected: fc.jsonValue({ maxDepth: 1 }) })
);
const oversizedStrings = fc
  .tuple(fc.constantFrom("a", "9", "ش", "🚚"), fc.integer({ min: 5000, max: 50_000 }))
  .map(([character, count]) => character.repeat(count));
const invalidIds = fc.oneof(
  fc.tuple(fc.string(), fc.string()).map((parts) => parts.join("/")),
  fc.constantFrom("", ".", "..", "__name__")
);
const outOfRangeCoordinates = fc.oneof(fc.double({ min: 180.001 }), fc.double({ max: -180.001 }));

/** Returns values that the field `name` must refuse, given one `validValue` of it. */
function createInvalidValueArbitrary(name, validValue) {
  const arbitraries = [nonFiniteNumbers, containers, oversizedStrings];
  if (typeof validValue !== "boolean") arbitraries.push(fc.boolean());
  if (typeof validValue !== "number") arbitraries.push(fc.integer());
  if (typeof validValue !== "string") arbitraries.push(fc.constant("text"));
  if (name.endsWith("Id")) arbitraries.push(invalidIds);
  if (/(lat|lng)$/i.test(name)) arbitraries.push(outOfRangeCoordinates);
  return fc.oneof(...arbitraries);
}

/** Returns one arbitrary that replaces `value` itself, and one for each field nested in it. */
function createCorruptions(value, name = "data") {
  const fields = typeof value === "object" && value !== null ? Object.entries(value) : [];
  const fieldCorruptions = fields.flatMap(([fieldName, fieldValue]) =>
    createCorruptions(fieldValue, fieldName).map((arbitrary) =>
      arbitrary.map((invalidValue) => ({ ...value, [fieldName]: invalidValue }))
    )
  );
  return [createInvalidValueArbitrary(name, value), ...fieldCorruptions];
}

test.for(CALLABLE_CASES)(
  "$name refuses invalid input with a reason and writes nothing",
  async ({ name, input, roles = ["customer"] }, { backend }) => {
    const userId = await createUser(backend, roles[0]);
    const initialDocuments = await readAllDocuments(backend.firestore);

    for (const corruption of createCorruptions(input)) {
      const property = fc.asyncProperty(corruption, async (data) => {
        await expect(backend.call(name, userId, data)).rejects.toMatchObject({
          code: "invalid-argument",
          message: expect.stringMatching(/^data[\w.]* is invalid: \w+$/),
          details: { reason: expect.stringMatching(/^(invalid_\w+|note_too_long|stars_required)$/) }
        });
      });
      await fc.assert(property, { seed: 1, numRuns: 40 });
    }

    expect(await readAllDocuments(backend.firestore)).toEqual(initialDocuments);
  }
);
