import { expect, it, onTestFinished } from "vitest";
import { createSmtpMailer } from "../../src/outside/smtp-mailer";
import { startMailServer } from "./mail-server";

it.each([
  ["offers no TLS", "smtp", { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }, /TLS/],
  ["upgrades with an untrusted certificate", "smtp", {}, /self.signed/],
  ["starts with an untrusted certificate", "smtps", {}, /self.signed/],
])("gives neither password nor mail to a server that %s", async (_, protocol, options, cause) => {
  const server = await startMailServer(protocol, options);
  onTestFinished(server.stop);
  const mailer = createSmtpMailer(server.url, "no-reply@isego.example");

  await expect(mailer.send({ to: "pat@example.org", subject: "Hi", text: "Hi" })).rejects.toThrow(
    cause,
  );
  expect(server).toMatchObject({ logins: [], mails: [] });
});
