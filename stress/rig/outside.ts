import { listen } from "@isego/api";
import type { Mail, PushMessage } from "@isego/services";
import express, { type Response } from "express";

/** What each outside service is sent. */
export interface Deliveries {
  mail: Mail[];
  push: PushMessage[];
  store: string[];
}
export type Service = keyof Deliveries;

/** Mail, push and the store. They live apart from the servers, so no kill makes them forget. */
export interface Outside {
  url: string;
  received: Deliveries;
  /** Leaves every call from now on unanswered. */
  stall(): void;
  countStalled(service: Service): number;
  /** Fails the stalled calls, as their time limits would, and answers new ones again. */
  resume(): void;
  close(): Promise<void>;
}

export async function startOutside(): Promise<Outside> {
  const received: Deliveries = { mail: [], push: [], store: [] };
  let stalled: { service: Service; response: Response }[] | undefined;

  const app = express().post("/:service", express.json(), (request, response) => {
    const service = request.params.service as Service;
    if (stalled) return void stalled.push({ service, response });
    received[service].push(...request.body);
    response.sendStatus(204);
  });
  const { port, drain } = await listen(app, "127.0.0.1", 0);

  return {
    url: `http://127.0.0.1:${port}`,
    received,
    stall: () => (stalled = []),
    countStalled: (service) => stalled?.filter((call) => call.service === service).length ?? 0,
    resume() {
      for (const { response } of stalled ?? []) response.sendStatus(504);
      stalled = undefined;
    },
    close: drain,
  };
}
