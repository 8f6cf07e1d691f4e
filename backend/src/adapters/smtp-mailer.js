import nodemailer from "nodemailer";

import { SECOND_MS } from "../domain/limits.js";
import { renderSignInEmail } from "./sign-in-email.js";

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Returns a mailer that never sends in cleartext: port 465 uses implicit TLS, and any other port
 * must offer STARTTLS. `connection` holds nodemailer's `host`, `port` and `auth` options.
 */
export function createSmtpMailer({ connection, from, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const transport = nodemailer.createTransport({
    ...connection,
    requireTLS: true,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs
  });

  return {
    async sendSignInCode({ email, code, language }) {
      await transport.sendMail({
        ...renderSignInEmail(code, language),
        from,
        to: { address: email },
        // RFC 3834: suppresses out-of-office replies.
        headers: { "Auto-Submitted": "auto-generated" }
      });
    }
  };
}
