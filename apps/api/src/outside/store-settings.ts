import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";

const serviceAccountFile = z.object({ client_email: z.string(), private_key: z.string() });

/** Throws unless the text is a private key. */
function checkedKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

function readServiceAccount(json: string): { email: string; key: string } {
  const account = serviceAccountFile.parse(JSON.parse(json));
  return { email: account.client_email, key: checkedKey(account.private_key) };
}

/** Read at start, so that a bad key stops the server and not a member's purchase. */
function keyFile<Key>(what: string, read: (text: string) => Key): z.ZodType<Key, string> {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path, "utf8"));
    } catch {
      context.addIssue(`must be the path of a readable ${what}`);
      return z.NEVER;
    }
  });
}

const appStore = {
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APPLE_ID: z.string().regex(/^\d+$/, "must be the app's number").transform(Number),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: keyFile(".p8 key", checkedKey),
};

const googlePlay = {
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_KEY_FILE: keyFile("service account key in JSON", readServiceAccount),
};

const memberIds = z
  .string()
  .transform((list): string[] => list.toLowerCase().match(/[^\s,]+/g) ?? [])
  .pipe(z.array(z.guid("must be member ids, separated by commas")));

/** A store is set up whole or not at all. */
export const storeSettings = z
  .object({ ...appStore, ...googlePlay, SANDBOX_MEMBER_IDS: memberIds })
  .partial()
  .superRefine((given, context) => {
    for (const names of [Object.keys(appStore), Object.keys(googlePlay)]) {
      const present = names.find((name) => name in given);
      if (!present) continue;
      for (const name of names.filter((each) => !(each in given))) {
        context.addIssue({ code: "custom", path: [name], message: `must be set with ${present}` });
      }
    }
  });
export type StoreSettings = z.output<typeof storeSettings>;

type With<Group extends z.ZodRawShape> = StoreSettings & z.output<z.ZodObject<Group>>;

export const hasAppStore = (settings: StoreSettings): settings is With<typeof appStore> =>
  settings.APP_STORE_KEY_FILE !== undefined;

export const hasGooglePlay = (settings: StoreSettings): settings is With<typeof googlePlay> =>
  settings.GOOGLE_PLAY_KEY_FILE !== undefined;
