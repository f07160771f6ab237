import assert from "node:assert/strict";
import { at } from "@isego/bench/workload/random";
import { createClient, Refusal, type ApiClient } from "@isego/contract";
import { httpTransport } from "@isego/dev/testing/http-client";
import type { Figures } from "../figures";
import type { Rig } from "../rig/rig";
import { until } from "../rig/until";

/** It refuses a retry, so an earlier try may have been carried out. */
export class LateRefusal extends Refusal {}

let turn = 0;

/** Sends each call to the servers in turn, unchanged, until one carries it out or refuses it. */
export function retryingClient(rig: Rig, figures: Figures, token?: string): ApiClient {
  return createClient(async (request) => {
    const call = `${request.method} ${request.path}`;
    const first = (turn += 1);
    let failures = 0;

    const { answer } = await until(`an answer to ${call}`, async () => {
      assert(!rig.closed, "The run is over");
      const { url, relay } = at(rig.servers, (first + failures) % rig.servers.length);
      const started = performance.now();
      try {
        if (url) {
          const answer = await httpTransport(url, token)(request);
          figures.tries.note("done", started);
          return { answer };
        }
      } catch (error) {
        const code = error instanceof Refusal ? error.code : undefined;
        figures.tries.note(code ?? "no answer", started);
        if (code === "unavailable") figures.unavailable.note(relay.state, started);
        else if (code) throw failures > 0 ? new LateRefusal(code) : error;
      }
      failures += 1;
      return false;
    });
    return answer;
  });
}

/** Refusals are part of the load: members meet limits, suspensions and deleted posts. */
export function unlessRefused(error: unknown): undefined {
  if (!(error instanceof Refusal)) throw error;
}
