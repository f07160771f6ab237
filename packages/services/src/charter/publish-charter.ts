import { advisoryLock, charterVersions, transaction } from "@isego/database";
import semver from "semver";
import type { Services } from "../core";
import { CharterError } from "./charter-error";
import { findLatestCharter } from "./current-charter";
import type { CharterText } from "./read-charter";

type Publisher = Pick<Services, "db" | "clock">;

/** Publishes if `mayFollow` accepts the current version, and gives that version either way. */
function publishAfter(
  { db, clock }: Publisher,
  text: CharterText,
  mayFollow: (current: string) => boolean,
): Promise<string | undefined> {
  return transaction(db, async (tx) => {
    await advisoryLock(tx, "charter");
    const [current] = await findLatestCharter(tx);
    if (!current || mayFollow(current.version)) {
      await tx.insert(charterVersions).values({ ...text, publishedAt: clock.now() });
    }
    return current?.version;
  });
}

/** Gives an empty database its first charter, and leaves any other alone. */
export async function publishFirstCharter(services: Publisher, text: CharterText): Promise<void> {
  await publishAfter(services, text, () => false);
}

/** Makes a higher version the current charter. A new major one asks everyone for a new oath. */
export async function publishCharter(
  services: Publisher,
  text: CharterText,
): Promise<{ needsNewOath: boolean }> {
  const isLower = (version: string): boolean => semver.lt(version, text.version);
  const previous = await publishAfter(services, text, isLower);
  if (previous && !isLower(previous)) {
    throw new CharterError(
      `Version ${text.version} is not higher than the current charter, ${previous}. Rename its folder.`,
    );
  }
  return { needsNewOath: !previous || semver.major(previous) < semver.major(text.version) };
}
