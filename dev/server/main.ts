import { createLog } from "@isego/api";
import { createDatabaseIfMissing, devDatabaseUrl } from "../database";
import { startDevServer } from "./start-dev-server";

await createDatabaseIfMissing(devDatabaseUrl);
const server = await startDevServer({
  databaseUrl: devDatabaseUrl,
  log: createLog("info"),
  port: Number(process.env.PORT ?? 4000),
});
server.jobs.start();
console.log(`The Isego API is at ${server.url}`);
