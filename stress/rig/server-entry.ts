import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { createApp, createJobTimer, listen } from "@isego/api";
import { Refusal } from "@isego/contract";
import { connect, isOutage } from "@isego/database";
import { devSite } from "@isego/dev/server/dev-site";
import { TEST_STORE } from "@isego/dev/stand-ins/test-store-shapes";
import type { Services, VerifiedPurchase } from "@isego/services";
import type { Deliveries, Service } from "./outside";
import type { ServerSettings } from "./server";
import { sharedClock } from "./shared-clock";

const settings = JSON.parse(process.env.STRESS_SETTINGS ?? "") as ServerSettings;

class Stalled extends Error {}

async function deliver<Name extends Service>(name: Name, items: Deliveries[Name]): Promise<void> {
  const response = await fetch(`${settings.outsideUrl}/${name}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(items),
  });
  if (!response.ok) throw new Stalled();
}

async function verify(receipt: string): Promise<VerifiedPurchase> {
  await deliver("store", [receipt]);
  const key = { storeTransactionId: receipt, product: "lifetime", sandbox: false } as const;
  return { ...key, active: true, expiresAt: null, willRenew: false };
}

function isInjected(error: unknown): boolean {
  const unavailable = error instanceof Refusal && error.code === "unavailable";
  return unavailable || error instanceof Stalled || isOutage(error);
}

const services: Services = {
  db: connect(settings.databaseUrl, { size: settings.poolSize }),
  clock: sharedClock(settings.clockFile),
  log: {
    info: () => undefined,
    error(event, error) {
      if (!isInjected(error)) process.send?.(`${event}: ${inspect(error)}`);
    },
  },
  mailer: { send: (mail) => deliver("mail", [mail]) },
  pushSender: {
    async send(messages) {
      await deliver("push", messages);
      return messages.map(() => ({ ticketId: randomUUID() }));
    },
    readReceipts: async (ticketIds) => new Map(ticketIds.map((id) => [id, "delivered"])),
  },
  stores: {
    verifiers: new Map([[TEST_STORE, { verify, lookUp: (key) => verify(key.storeTransactionId) }]]),
  },
};

process.on("disconnect", () => process.exit());
const { port } = await listen(createApp(services, devSite("http://127.0.0.1")), "127.0.0.1", 0);
process.send?.(port);
createJobTimer(services).start(settings.jobTickMs);
