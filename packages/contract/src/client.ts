import { idempotencyHeader, type Route } from "./route";
import { routes, type Answer, type Input, type RouteName } from "./routes";

export interface ApiRequest {
  method: Route["method"];
  path: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  headers: Record<string, string>;
}

/** Sends a request, and resolves to the answer's JSON or rejects with a `Refusal`. */
export type Transport = (request: ApiRequest) => Promise<unknown>;

export type ApiClient = {
  [Name in RouteName]: (
    ...input: object extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>]
  ) => Promise<Answer<Name>>;
};

type AnyInput = Record<string, unknown> & { id?: string; idempotencyKey?: string };

function toRequest(route: Route, { id = "", idempotencyKey, ...fields }: AnyInput): ApiRequest {
  return {
    method: route.method,
    path: route.path.replace(":id", encodeURIComponent(id)),
    query: route.query && fields,
    body: route.body && fields,
    headers: idempotencyKey ? { [idempotencyHeader]: idempotencyKey } : {},
  };
}

/** One typed function for each route, as in `api.setReaction({ id, kind: "agree" })`. */
export function createClient(send: Transport): ApiClient {
  const calls = Object.entries<Route>(routes).map(([name, route]) => [
    name,
    (input: AnyInput = {}) => send(toRequest(route, input)),
  ]);
  return Object.fromEntries(calls) as ApiClient;
}
