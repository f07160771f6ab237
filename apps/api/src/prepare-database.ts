import { migrate } from "@isego/database";
import type { Services } from "@isego/services";
import { publishFirstCharter, readCharter } from "@isego/services/charter";
import { folders } from "./folders";

/** Migrates the database, and gives an empty one the first charter. */
export async function prepareDatabase(services: Pick<Services, "db" | "clock">): Promise<void> {
  await migrate(services.db);
  await publishFirstCharter(services, await readCharter(folders.firstCharter));
}
