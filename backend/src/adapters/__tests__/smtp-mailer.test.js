import { createServer } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, test } from "vitest";

import { createSmtpMailer } from "../smtp-mailer.js";
import { listenOnLoopback, LOOPBACK_HOST, TLS_CREDENTIALS } from "./helpers/loopback-tls.js";

const REQUEST = { email: "layla@example.com", code: "042917", language: "en" };

async function startSmtpServer(options) {
  const logins = [];
  const messages = [];
  const smtpServer = new SMTPServer({
    ...TLS_CREDENTIALS,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ username, password, isEncrypted: session.secure });
      callback(null, { user: username });
    },
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
    ...options
  });
  // A client that refuses the certificate aborts the handshake, which the server emits as an error.
  smtpServer.on("error", () => {});
  return { port: await listenOnLoopback(smtpServer.server), logins, messages };
}

function createMailer(port, { tls = { ca: TLS_CREDENTIALS.cert }, timeoutMs = 60_000 } = {}) {
  const connection = { host: LOOPBACK_HOST, port, auth: { user: "mailer", pass: "secret" }, tls };
  return createSmtpMailer({ connection, from: "Shayyal <no-reply@example.com>", timeoutMs });
}

async function getSentMessage(language) {
  const { port, messages } = await startSmtpServer();
  await createMailer(port).sendSignInCode({ ...REQUEST, language });
  return messages[0];
}

test("the message goes from the configured sender to the user alone", async () => {
  expect(await getSentMessage("en")).toMatchObject({
    from: { value: [{ name: "Shayyal", address: "no-reply@example.com" }] },
    recipients: ["layla@example.com"]
  });
});

test.each([
  ["en", "Your Shayyal sign-in code: 042917"],
  ["ar", "رمز الدخول إلى شيّال: 042917"]
])("the subject in %s holds the code", async (language, expectedSubject) => {
  expect((await getSentMessage(language)).subject).toBe(expectedSubject);
});

test.each([
  ["en", /sign-in code.*042917.*10 minutes.*رمز الدخول.*042917.*10 دقائق/s],
  ["ar", /رمز الدخول.*042917.*10 دقائق.*sign-in code.*042917.*10 minutes/s]
])("the text and the HTML are bilingual with %s first", async (language, expectedPattern) => {
  const { text, html } = await getSentMessage(language);

  expect(text).toMatch(expectedPattern);
  expect(html).toMatch(expectedPattern);
});

test("the mailer logs in only after STARTTLS", async () => {
  const { port, logins } = await startSmtpServer();

  await createMailer(port).sendSignInCode(REQUEST);

  expect(logins).toEqual([{ username: "mailer", password: "secret", isEncrypted: true }]);
});

test("a server without STARTTLS never receives the password", async () => {
  const { port, logins } = await startSmtpServer({ disabledCommands: ["STARTTLS"] });

  await expect(createMailer(port).sendSignInCode(REQUEST)).rejects.toMatchObject({ code: "ETLS" });
  expect(logins).toEqual([]);
});

test("an untrusted certificate rejects", async () => {
  const { port } = await startSmtpServer();
  const mailer = createMailer(port, { tls: {} });

  await expect(mailer.sendSignInCode(REQUEST)).rejects.toThrow(/certificate/);
});

test("a refused recipient rejects", async () => {
  const onRcptTo = (_address, _session, callback) => callback(new Error("No such mailbox"));
  const { port } = await startSmtpServer({ onRcptTo });

  await expect(createMailer(port).sendSignInCode(REQUEST)).rejects.toThrow("No such mailbox");
});

test("a server that never greets times out", async () => {
  const mailer = createMailer(await listenOnLoopback(createServer()), { timeoutMs: 20 });

  await expect(mailer.sendSignInCode(REQUEST)).rejects.toMatchObject({ code: "ETIMEDOUT" });
});
