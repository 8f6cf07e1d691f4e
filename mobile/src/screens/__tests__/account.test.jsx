import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Keyboard } from "react-native";

import { setClockOffset } from "@/state/server-clock";

import {
  createAgent,
  createCustomer,
  createDriver,
  expectDocument,
  fetchRecords,
  readDocument,
  updateDocument
} from "../../../jest/backend";
import {
  enterText,
  findAlert,
  findButton,
  findHeading,
  findLabel,
  findRole,
  findText,
  getText,
  pressButton,
  pressControl
} from "../../../jest/interactions";
import { createSearchingJob } from "../../../jest/jobs";
import { adapters, renderApp } from "../../../jest/render-app";

const createEmail = () => `layla.${randomUUID()}@example.com`;
const toArabicDigits = (text) => text.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]);

/** Types `email` on the welcome screen, and returns the code that was mailed. */
async function requestCode(email) {
  await renderApp(null);
  await enterText("Email", email);
  await pressButton("Send code");
  await findHeading("Check your email");
  const [mail] = await fetchRecords("mail", { email: email.trim().toLowerCase() });
  return mail.code;
}

async function submitOnboarding({ name = "Layla Haddad", phone }) {
  const user = { id: randomUUID() };
  await renderApp(user);
  await enterText("Name", name);
  await enterText("Phone number", phone);
  await pressButton("Continue as a customer");
  return user;
}

async function openProfile(user) {
  await renderApp(user);
  await pressControl("tab", "Profile");
}

describe("sign-in", () => {
  test("a malformed email shows its error and stays in the field", async () => {
    await renderApp(null);

    await enterText("Email", "layla@example");
    await pressButton("Send code");

    expect(await findAlert("Enter an email like name@example.com.")).toBeVisible();
    expect(await findLabel("Email")).toHaveDisplayValue("layla@example");
  });

  test("an email with spaces and capitals opens the existing account", async () => {
    const email = createEmail();
    const customer = await createCustomer({ email });

    await enterText("Sign-in code", await requestCode(` ${email.toUpperCase()} `));

    await findHeading("What are we moving?");
    expect(adapters.firebase.auth.currentUser.uid).toBe(customer.id);
  });

  test("a code in Arabic digits takes a new user to onboarding", async () => {
    await enterText("Sign-in code", toArabicDigits(await requestCode(createEmail())));

    expect(await findHeading("Tell us about you")).toBeVisible();
  });

  test("the keyboard closes before the code screen, which would not make room for it", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await requestCode(createEmail());

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("a wrong code shows the tries left", async () => {
    const code = await requestCode(createEmail());

    await enterText("Sign-in code", code === "000000" ? "000001" : "000000");

    expect(await findAlert("That code isn't right. Try again. Tries left: 4.")).toBeVisible();
  });

  test("resend is offered only after 30 s", async () => {
    await requestCode(createEmail());
    expect(screen.queryByText("Resend code")).toBeNull();

    setClockOffset(30_000);

    expect(await findButton("Resend code")).toBeEnabled();
  });

  test("the privacy screen opens before sign-in", async () => {
    await renderApp(null);

    await pressControl("link", /Privacy/);

    expect(await findHeading("What we collect")).toBeVisible();
  });
});

describe("onboarding", () => {
  test.each([
    ["٠٥٩٩١٢٣٤٥٦", "+970599123456"],
    ["059-912-3456", "+970599123456"],
    ["00970 59 912 3456", "+970599123456"],
    ["+962 79 012 3456", "+962790123456"]
  ])("the phone number %s is stored as %s", async (phone, expectedPhone) => {
    const user = await submitOnboarding({ phone });

    await expectDocument(`users/${user.id}`, { phone: expectedPhone, role: "customer" });
  });

  test("an invalid phone number shows its error and the form keeps its values", async () => {
    await submitOnboarding({ name: "ليلى حداد", phone: "0599" });

    expect(await findAlert(/Enter a valid phone number/)).toBeVisible();
    expect(await findLabel("Name")).toHaveDisplayValue("ليلى حداد");
    expect(await findLabel("Phone number")).toHaveDisplayValue("059-9");
  });
});

describe("routing", () => {
  test.each([
    ["customer", createCustomer, ["/vehicle", "/agent/jobs"], ["Request", "Jobs", "Profile"]],
    ["driver", createDriver, ["/booking/locations", "/agent"], ["Requests", "Job", "Profile"]],
    ["agent", createAgent, ["/customer", "/earnings"], ["Threads", "Jobs", "Profile"]]
  ])(
    "links to other roles' routes leave the %s on their tabs",
    async (_role, createUser, paths, tabs) => {
      await renderApp(await createUser());
      await findRole("tab", "Profile");

      for (const path of paths) await act(async () => router.push(path));

      expect(screen.getAllByRole("tab").map(getText)).toEqual(tabs);
    }
  );

  test("a role that is granted while the app is open takes effect", async () => {
    const customer = await createCustomer();
    await renderApp(customer);
    await findHeading("What are we moving?");

    await updateDocument(`users/${customer.id}`, { role: "agent" });

    expect(await findHeading("Open threads")).toBeVisible();
  });

  test("an unknown link opens the not-found screen", async () => {
    await renderApp(null);
    await findButton("Send code");

    act(() => router.push("/unknown"));

    expect(await findHeading("We couldn't find that")).toBeVisible();
  });
});

describe("profile", () => {
  test("choosing Arabic translates and mirrors the open screens with no restart", async () => {
    await openProfile(await createCustomer({ name: "ليلى حداد" }));

    await pressControl("radio", "العربية");
    await pressControl("tab", "اطلب");
    await findRole("tab", "اطلب", { selected: true });

    expect(screen.getByTestId("direction-root")).toHaveStyle({ direction: "rtl" });
    expect(screen.queryAllByText(/[A-Za-z]/).map(getText)).toEqual([]);
  });

  test("an edited name is saved and shown on return", async () => {
    await openProfile(await createCustomer());

    await pressButton("Edit profile");
    await enterText("Name", " Layla   Nasser ");
    await pressButton("Save");

    expect(await findText("Layla Nasser")).toBeVisible();
  });

  test("leaving an edited form asks first, and keeps the text", async () => {
    await openProfile(await createCustomer());
    await pressButton("Edit profile");
    await enterText("Name", "Layla Nasser");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(await findLabel("Name")).toHaveDisplayValue("Layla Nasser");
  });

  test("signing out returns to the welcome screen", async () => {
    await openProfile(await createDriver());

    await pressButton("Sign out");
    await findHeading("Sign out?");
    await pressButton("Sign out");

    expect(await findButton("Send code")).toBeVisible();
  });

  test("deleting the account returns to the welcome screen", async () => {
    const customer = await createCustomer();
    await openProfile(customer);

    await pressButton("Delete my account");
    await pressButton("Delete for good");

    expect(await findButton("Send code")).toBeVisible();
    expect(await readDocument(`users/${customer.id}`)).toMatchObject({ name: null, phone: null });
  });

  test("an unfinished job blocks deletion with an explanation", async () => {
    const customer = await createCustomer();
    await openProfile(customer);
    await createSearchingJob(customer);

    await pressButton("Delete my account");

    expect(await findHeading("You have an unfinished job")).toBeVisible();
    expect(screen.queryByText("Delete for good")).toBeNull();
  });
});
