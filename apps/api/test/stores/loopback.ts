import { once } from "node:events";
import type { Express } from "express";
import { afterAll } from "vitest";

/** Serves `app` on loopback. The `fetch` it gives sends `https://host/path` to `/host/path` there. */
export async function fetchFrom(app: Express): Promise<typeof fetch> {
  const server = app.listen(0, "127.0.0.1");
  // With a timeout, a request on a reused connection can race it and fail with ECONNRESET.
  server.keepAliveTimeout = 0;
  await once(server, "listening");
  afterAll(() => server.close().closeAllConnections());
  return (url, request) => {
    const { host, pathname, search } = new URL(url);
    return fetch(`http://127.0.0.1:${server.address().port}/${host}${pathname}${search}`, request);
  };
}
