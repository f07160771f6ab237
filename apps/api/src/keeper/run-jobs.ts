import type { Log } from "@isego/services";
import { createJobTimer } from "../jobs/job-timer";
import { OperatorError } from "../operator-error";
import { prepareDatabase } from "../prepare-database";
import { createRealServices } from "../real-services";
import { readSettings } from "../settings";

export async function runJobs(): Promise<string> {
  const services = createRealServices(readSettings(process.env));

  // A job logs its failures and carries on, so the log is where they can be counted.
  let failures = 0;
  const log: Log = {
    ...services.log,
    error(...entry) {
      failures += 1;
      services.log.error(...entry);
    },
  };

  try {
    await prepareDatabase(services);
    await createJobTimer({ ...services, log }).runDue();
  } finally {
    await services.db.$client.end();
  }
  if (failures > 0) {
    throw new OperatorError("Some work failed, as logged above. It will be tried again.");
  }
  return "Every job that was due has run.";
}
