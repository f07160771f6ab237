import { createLog, exitWith } from "@isego/api";
import { readHost } from "../settings";
import { stopSignal } from "../stop-signal";
import { launchApi } from "./launch-api";

async function serve(): Promise<void> {
  const api = await launchApi(readHost(), createLog("info"));
  const stopping = stopSignal();
  console.log(`The Isego API is at ${api.url}, and its test logins and mail at ${api.url}/dev`);
  await stopping;
  await api.stop();
}

await serve().catch(exitWith);
