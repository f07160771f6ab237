import { once } from "node:events";
import { createServer, isIPv4, type AddressInfo } from "node:net";
import { parseArgs } from "node:util";
import { OperatorError } from "@isego/api";

export const LOOPBACK = "127.0.0.1";

export function readHost(): string {
  const host = process.env.HOST?.trim().toLowerCase();
  if (!host || host === "localhost") return LOOPBACK;
  if (isIPv4(host)) return host;
  throw new OperatorError(`HOST is "${host}": unset it, or set it to this machine's IPv4 address.`);
}

/** Tries the port at once, so that a clash shows before the slow steps. 0 takes any free one. */
export async function readFreePort(name: string, usual: number, host: string): Promise<number> {
  const wanted = process.env[name]?.trim() || usual;
  const probe = createServer();
  try {
    await once(probe.listen(Number(wanted), host), "listening");
  } catch (error) {
    const foreign = (error as NodeJS.ErrnoException).code === "EADDRNOTAVAIL";
    throw new OperatorError(
      foreign
        ? `${host} is not an address of this machine: unset HOST, or set it to one that is.`
        : `Port ${wanted} can't be used: set ${name} to a free port.`,
    );
  }
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

export function wantsSeed(): boolean {
  try {
    return !parseArgs({ options: { "no-seed": { type: "boolean" } } }).values["no-seed"];
  } catch {
    throw new OperatorError("The only option is --no-seed.");
  }
}
