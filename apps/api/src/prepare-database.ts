import { fileURLToPath } from "node:url";
import { migrate } from "@isego/database";
import type { Services } from "@isego/services";
import { publishFirstCharter, readCharter } from "@isego/services/charter";

const firstCharter = fileURLToPath(new URL("../charter/1.0.0", import.meta.url));

/** Migrates the database, and gives an empty one the first charter. */
export async function prepareDatabase(services: Services): Promise<void> {
  await migrate(services.db);
  await publishFirstCharter(services, await readCharter(firstCharter));
}
