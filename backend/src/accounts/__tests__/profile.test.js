import { expect } from "vitest";

import { expectRefusal, getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { signIn, signUp } from "../../__tests__/helpers/users.js";

const EMAIL = "layla@example.com";
const PROFILE = { name: "Layla Haddad", phone: "0599123456", role: "customer", language: "ar" };

const signUpWith = (backend, fields) => signUp(backend, { email: EMAIL, ...PROFILE, ...fields });

test("createProfile stores the profile and ignores server-only fields", async ({ backend }) => {
  const userId = await signUpWith(backend, { name: " Layla   Haddad ", ratingAvg: 5 });

  expect(await backend.getDocument(`users/${userId}`)).toEqual({
    role: "customer",
    name: "Layla Haddad",
    phone: "+970599123456",
    email: EMAIL,
    language: "ar",
    ratingAvg: 0,
    ratingCount: 0,
    activeJobId: null,
    createdAt: getTimeAt(0),
    deletedAt: null
  });
});

test.for(["٠٥٩٩١٢٣٤٥٦", "00970 59 912 3456"])(
  "createProfile stores %s in E.164 format",
  async (phone, { backend }) => {
    const userId = await signUpWith(backend, { phone });

    expect(await backend.getDocument(`users/${userId}`)).toMatchObject({ phone: "+970599123456" });
  }
);

test.for([
  [{ role: "agent" }, "invalid_input"],
  [{ phone: "12345" }, "invalid_phone"],
  [{ name: "L" }, "invalid_name"]
])("createProfile refuses %j with %s", async ([fields, reason], { backend }) => {
  await expectRefusal(signUpWith(backend, fields), reason);
});

test("repeating createProfile changes nothing", async ({ backend }) => {
  const userId = await signUpWith(backend);
  backend.clock.advanceSeconds(5);

  await backend.call("createProfile", userId, PROFILE);

  expect(await backend.getDocument(`users/${userId}`)).toMatchObject({ createdAt: getTimeAt(0) });
});

test("createProfile cannot change the role", async ({ backend }) => {
  await signUpWith(backend);

  await expectRefusal(signUpWith(backend, { role: "driver" }), "profile_exists");
});

test("createProfile refuses the token of a deleted account", async ({ backend }) => {
  const userId = await signIn(backend, EMAIL);
  await backend.call("deleteAccount", userId);

  await expectRefusal(backend.call("createProfile", userId, PROFILE), "unauthenticated");
});
