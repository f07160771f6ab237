import { z } from "zod";
import { parseInput } from "./parse-input";
import { Refusal } from "./refusal";
import type { Route } from "./route";
import { id } from "./shapes";

export interface RawCall {
  id?: unknown;
  query?: object;
  body?: unknown;
  idempotencyKey?: unknown;
}

const keyInput = z.object({ idempotencyKey: z.string().trim().min(1).max(200).optional() });

function readId(raw: unknown): { id: string } {
  const parsed = id.safeParse(raw);
  if (!parsed.success) throw new Refusal("not_found");
  return { id: parsed.data };
}

/** `?limit=` says as little as no `limit` at all. */
function withoutBlanks(query: object = {}): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}

/** Checks what came over the wire and joins it into the one object that a handler takes. */
export function readCall(route: Route, raw: RawCall): object {
  return {
    ...(route.path.includes(":id") && readId(raw.id)),
    ...(route.query && parseInput(route.query, withoutBlanks(raw.query))),
    ...(route.body && (parseInput(route.body, raw.body ?? {}) as object)),
    ...(route.idempotent && parseInput(keyInput, { idempotencyKey: raw.idempotencyKey })),
  };
}
