import { invalidInput } from "@isego/contract";
import type { Mailer } from "@isego/services";
import { createTransport } from "nodemailer";

// A member is waiting for the answer, and the app gives up after 15 seconds.
const TIMEOUT_MS = 10_000;

// Enhanced status codes for an unknown mailbox, an unknown domain and a malformed address.
const BAD_RECIPIENT = /^5\d\d[ -]5\.1\.[123]\b/;

function isBadRecipient(error: unknown): boolean {
  return (
    error instanceof Error && "response" in error && BAD_RECIPIENT.test(String(error.response))
  );
}

/** `smtps:` speaks TLS from the start and `smtp:` demands STARTTLS. Nothing is sent in the clear. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Taken apart here, because Nodemailer would let the URL's query turn TLS off.
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === "smtps:",
    requireTLS: true,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({
          from: { name: "Isego", address: from },
          to: { name: "", address: to },
          subject,
          text,
          headers: { "Auto-Submitted": "auto-generated" },
        });
      } catch (error) {
        throw isBadRecipient(error) ? invalidInput({ email: "invalid" }) : error;
      }
    },
  };
}
