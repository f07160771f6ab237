import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp, createJobTimer, prepareDatabase, type JobTimer } from "@isego/api";
import type { PoolOptions } from "@isego/database";
import type { Log } from "@isego/services";
import cors from "cors";
import express from "express";
import { devRoutes } from "./dev-routes";
import { createDevServices, type DevServices } from "./dev-services";
import { devSite } from "./dev-site";
import { signInBridge } from "./sign-in-bridge";

// The browser preview is served from another port of this machine. A phone needs no CORS.
const PREVIEW_ORIGINS = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevServerOptions {
  databaseUrl: string;
  pool?: PoolOptions;
  log: Log;
  /** 0 takes any free one. */
  port: number;
  host?: string;
  /** Runs on the migrated database, before anyone can call. */
  beforeListening?: (services: DevServices) => Promise<void>;
}

export interface DevServer {
  url: string;
  services: DevServices;
  /** Not yet started, so that a test alone decides when jobs run. */
  jobs: JobTimer;
  stop(): Promise<void>;
}

/** The real server, with stand-ins handed in and the `/dev` routes in front. */
export async function startDevServer({
  databaseUrl,
  pool,
  log,
  port,
  host = "127.0.0.1",
  beforeListening,
}: DevServerOptions): Promise<DevServer> {
  const services = await createDevServices(databaseUrl, log, pool);
  await prepareDatabase(services);
  await beforeListening?.(services);
  const jobs = createJobTimer(services);

  const app = express().disable("etag");
  // Only clients close idle connections, so no request races the server's timeout into ECONNRESET.
  const server = createServer({ keepAliveTimeout: 0 }, app).listen(port, host);
  await once(server, "listening");
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;

  app.use(cors({ origin: PREVIEW_ORIGINS, exposedHeaders: ["Date", "Retry-After"], maxAge: 7200 }));
  // The app tells the time by this header, so it has to follow the movable clock.
  app.use((_request, response, next) => {
    response.set("Date", services.clock.now().toUTCString());
    next();
  });
  app.use("/dev", devRoutes(services, jobs));
  app.use(signInBridge());
  app.use(createApp(services, devSite(url)));

  return {
    url,
    services,
    jobs,
    async stop() {
      server.close().closeAllConnections();
      await jobs.stop();
      await services.db.$client.end();
    },
  };
}
