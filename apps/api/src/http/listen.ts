import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo, Socket } from "node:net";

// Longer than proxies keep an idle connection, so that none sends a request into a closing one.
const KEEP_ALIVE_MS = 620_000;
// The app gives a call up after 15 seconds, so nobody waits for one that takes longer than this.
const DRAIN_MS = 20_000;
const SWEEP_MS = 50;

interface Listener {
  port: number;
  /** Takes no new connection, and resolves once the requests under way are answered. */
  drain(): Promise<void>;
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  const sockets = new Set<Socket>();
  server.on("connection", (socket) => {
    sockets.add(socket.once("close", () => sockets.delete(socket)));
  });
  await once(server, "listening");

  function closeIdle(): void {
    server.closeIdleConnections();
    // Node takes a connection that was opened ahead of need, and never used, for a busy one.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      server.prependListener("request", (_request, response) => {
        response.setHeader("Connection", "close");
      });
      const sweep = setInterval(closeIdle, SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
