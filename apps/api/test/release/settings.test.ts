import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, it } from "vitest";
import { readSettings } from "../../src/settings";

const example = parseEnv(
  readFileSync(new URL("../../../../.env.example", import.meta.url), "utf8"),
);
const complete = { ...example, OPERATOR_NAME: "Town Hall", OPERATOR_EMAIL: "hall@example.org" };

it("takes the example once its blanks are filled in, and listens on loopback", () => {
  expect(() => readSettings(example)).toThrow(
    /OPERATOR_NAME is missing\n.*OPERATOR_EMAIL is missing/,
  );
  expect(readSettings({ ...complete, PUBLIC_URL: " HTTPS://Isego.example/\r" })).toMatchObject({
    PUBLIC_URL: "https://isego.example",
    HOST: "127.0.0.1",
    PORT: 4000,
  });
});

it.each([
  ["DATABASE_URL", "", "is missing"],
  ["DATABASE_URL", "mysql://isego:secret@db.example", "must be postgres://"],
  ["DATABASE_URL", "postgres://isego:secret#1@db.example/isego", "must be postgres://"],
  ["PUBLIC_URL", "http://isego.example", "must be an https address"],
  ["PUBLIC_URL", "https://isego.example/api", "must be an https address with no path"],
  ["PORT", "eighty", "must be a whole number"],
  ["TRUSTED_PROXIES", " ", "is missing"],
  ["TRUSTED_PROXIES", "true", "must be a whole number"],
  ["SMTP_URL", "smtp://user:secret@mail.example?ignoreTLS=true", "must be smtp://"],
  ["SMTP_URL", "smtp://user:secret%@mail.example", "must be smtp://"],
  ["SMTP_URL", "smtp://user:secret%ab@mail.example", "must be smtp://"],
  ["MAIL_FROM", "Isego <no-reply@isego.example>", "must be a bare email address"],
])("says that %s=%j %s, without quoting it", (name, value, cause) => {
  const read = () => readSettings({ ...complete, [name]: value });
  expect(read).toThrow(`${name} ${cause}`);
  expect(read).not.toThrow("secret");
});
