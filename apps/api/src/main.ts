import { createApp } from "./http/create-app";
import { listen } from "./http/listen";
import { createJobTimer } from "./jobs/job-timer";
import { exitWith } from "./operator-error";
import { prepareDatabase } from "./prepare-database";
import { createRealServices } from "./real-services";
import { readSettings } from "./settings";

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const services = createRealServices(settings);
  await prepareDatabase(services);

  const app = createApp(services, {
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    operator: {
      name: settings.OPERATOR_NAME,
      email: settings.OPERATOR_EMAIL,
      postalAddress: settings.OPERATOR_ADDRESS,
    },
  });
  const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  const listener = await listen(app, settings.HOST, settings.PORT);
  const jobs = createJobTimer(services);
  jobs.start();
  services.log.info("listening", { host: settings.HOST, port: listener.port });

  services.log.info("stopping", { signal: await stopSignal });
  await Promise.all([listener.drain(), jobs.stop()]);
  await services.db.$client.end();
  services.log.info("stopped");
}

await serve().catch(exitWith);
