import { advisoryLock, charterVersions, transaction } from "@isego/database";
import type { Services } from "../core";
import { findLatestCharter } from "./current-charter";
import type { CharterText } from "./read-charter";

/** Gives an empty database its first charter, and leaves any other alone. */
export async function publishFirstCharter(
  { db, clock }: Pick<Services, "db" | "clock">,
  text: CharterText,
): Promise<void> {
  await transaction(db, async (tx) => {
    await advisoryLock(tx, "charter");
    const [latest] = await findLatestCharter(tx);
    if (!latest) await tx.insert(charterVersions).values({ ...text, publishedAt: clock.now() });
  });
}
