import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import pg from "pg";

/** The network between one server process and PostgreSQL. */
export interface Relay {
  /** The database's address by way of the relay. */
  url: string;
  state: "open" | "cut" | "silent";
  /** Hears what the process sends, just after PostgreSQL was given it. */
  onSent?: (bytes: string) => void;
  /** Ends every connection, and each new one at once. */
  cut(): void;
  /** Passes nothing on in either direction, not even that the other side has hung up. */
  silence(): void;
  /** Ends the connections that lived through a fault, and carries new ones again. */
  mend(): void;
  close(): void;
}

export async function startRelay(databaseUrl: string): Promise<Relay> {
  const { host, port } = new pg.Client(databaseUrl);
  const postgres = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();

  function hold(socket: Socket): Socket {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on("error", () => socket.destroy())
      .on("close", () => sockets.delete(socket));
  }

  function carry(from: Socket, to: Socket): void {
    from.on("data", (bytes) => relay.state === "open" && to.write(bytes));
    from.on("close", () => relay.state === "open" && to.end());
  }

  function endAll(next: Relay["state"]): void {
    for (const socket of sockets) socket.destroy();
    relay.state = next;
  }

  const server = createServer((near) => {
    hold(near);
    if (relay.state === "cut") near.destroy();
    if (relay.state !== "open") return;
    const far = hold(connect(postgres));
    carry(near, far);
    carry(far, near);
    near.on("data", (bytes) => relay.state === "open" && relay.onSent?.(bytes.toString("latin1")));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.search = "sslmode=disable";

  const relay: Relay = {
    url: url.href,
    state: "open",
    cut: () => endAll("cut"),
    silence: () => (relay.state = "silent"),
    mend: () => endAll("open"),
    close() {
      endAll("cut");
      server.close();
    },
  };
  return relay;
}
