import { emailAddress } from "@isego/contract";
import { z } from "zod";
import { OperatorError } from "./operator-error";
import { storeSettings } from "./outside/store-settings";

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

function urlThat(fits: (url: URL) => boolean, error: string): z.ZodType<string> {
  return z.string().refine((text) => URL.canParse(text) && fits(new URL(text)), error);
}

const namesOnlyAHost = ({ hostname, pathname, search, hash }: URL): boolean =>
  hostname !== "" && ["", "/"].includes(pathname + search + hash);

function isPercentEncoded({ href }: URL): boolean {
  try {
    decodeURIComponent(href);
    return true;
  } catch {
    return false;
  }
}

const email = z
  .string()
  .refine((text) => emailAddress.safeParse(text).success, "must be a bare email address");

/** An issue's message completes a sentence that starts with the setting's name. */
const serverSettings = z.object({
  DATABASE_URL: urlThat(
    (url) => /^postgres(ql)?:$/.test(url.protocol),
    "must be postgres://user:password@host:port/name, with the password percent-encoded",
  ),
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),

  PUBLIC_URL: urlThat(
    (url) => url.protocol === "https:" && namesOnlyAHost(url),
    "must be an https address with no path, such as https://isego.example",
  ).transform((text) => new URL(text).origin),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65535).default(4000),
  // No default is safe: too few puts all members under one limit, too many lets callers dodge it.
  TRUSTED_PROXIES: wholeNumber(0, 10),

  SMTP_URL: urlThat(
    (url) => /^smtps?:$/.test(url.protocol) && namesOnlyAHost(url) && isPercentEncoded(url),
    "must be smtp:// or smtps://, then user:password@host:port, with the password percent-encoded",
  ),
  MAIL_FROM: email,

  EXPO_ACCESS_TOKEN: z.string().optional(),

  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: email,
  OPERATOR_ADDRESS: z.string().optional(),
});
const settings = serverSettings.and(storeSettings);
export type Settings = z.output<typeof settings>;

/** Names every setting at fault, but never a value: some are secrets. A blank one is unset. */
function read<Checked>(schema: z.ZodType<Checked>, environment: NodeJS.ProcessEnv): Checked {
  const given = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value = ""]) => [name, value.trim()] as const)
      .filter(([, value]) => value !== ""),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given || code === "custom" ? message : "is missing"}`;
  });
  throw new OperatorError(["Check these settings (see .env.example):", ...faults].join("\n"));
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return read(settings, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return read(serverSettings.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
