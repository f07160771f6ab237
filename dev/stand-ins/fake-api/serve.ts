import {
  idempotencyHeader,
  readCall,
  Refusal,
  requireAccess,
  routes,
  type ApiRequest,
  type Route,
  type RouteName,
  type Routes,
} from "@isego/contract";
import type { Call, Handlers } from "./call";
import { account } from "./handlers/account";
import { auth } from "./handlers/auth";
import { comments } from "./handlers/comments";
import { jury } from "./handlers/jury";
import { members } from "./handlers/members";
import { notifications } from "./handlers/notifications";
import { posts } from "./handlers/posts";
import { proposals } from "./handlers/proposals";
import { search } from "./handlers/search";
import { spaces } from "./handlers/spaces";
import type { FakeState } from "./state";

const handlers: Handlers<Routes> = {
  ...account,
  ...auth,
  ...comments,
  ...jury,
  ...members,
  ...notifications,
  ...posts,
  ...proposals,
  ...search,
  ...spaces,
  checkHealth: () => undefined,
  checkReady: () => undefined,
};

export function matchRoute({ method, path }: ApiRequest): { name: RouteName; id?: string } {
  for (const [name, route] of Object.entries<Route>(routes)) {
    const match =
      route.method === method && path.match(`^${route.path.replace(":id", "([^/]+)")}$`);
    if (match) return { name: name as RouteName, id: match[1] };
  }
  throw new Refusal("not_found");
}

/** Answers a request, or throws a `Refusal`, behind the same guards and checks as the server. */
export function serve(state: FakeState, token: string, request: ApiRequest): unknown {
  const { name, id } = matchRoute(request);
  const viewer = state.sessions.get(token);
  requireAccess(
    routes[name].access,
    viewer ? { ...viewer, citizen: viewer.product !== null } : null,
  );

  const input = readCall(routes[name], {
    ...request,
    id,
    idempotencyKey: request.headers[idempotencyHeader],
  });
  const handle = handlers[name] as (call: Partial<Call>, input: object) => unknown;
  return structuredClone(handle({ state, token, viewer }, input));
}
