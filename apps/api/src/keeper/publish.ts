import { connect, migrate } from "@isego/database";
import { publishCharter, readCharter } from "@isego/services/charter";
import { systemClock } from "../real-services";
import { readDatabaseUrl } from "../settings";

export async function publish(folder: string): Promise<string> {
  const text = await readCharter(folder);
  const db = connect(readDatabaseUrl(process.env));
  try {
    await migrate(db);
    const { needsNewOath } = await publishCharter({ db, clock: systemClock }, text);
    const effect = needsNewOath ? "Every member must now swear to it." : "Existing oaths stand.";
    return `Published charter ${text.version}. ${effect}`;
  } finally {
    await db.$client.end();
  }
}
