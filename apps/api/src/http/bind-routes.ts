import { promisify } from "node:util";
import {
  idempotencyHeader,
  maxBodyBytes,
  readCall,
  requireAccess,
  routes,
  successStatus,
  type AnswerOf,
  type CheckedInputOf,
  type Route,
  type RouteName,
  type Routes,
  type RouteTable,
} from "@isego/contract";
import type { Call, Services, Viewer } from "@isego/services";
import { findViewer } from "@isego/services/auth";
import express, { type Request, type RequestHandler, type Router } from "express";

/** The functions that serve a table of the contract's routes, by route name. */
export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    context: Table[Name]["access"] extends "anyone" ? Services : Call,
    input: CheckedInputOf<Table[Name]>,
  ) => Promise<AnswerOf<Table[Name]>>;
};

type AnyHandler = (
  context: Services & { viewer: Viewer | null },
  input: object,
) => Promise<unknown>;

// Whatever its label says: a body that was passed over would be a change that is silently lost.
const readBody = promisify(express.json({ limit: maxBodyBytes, type: () => true }));

function bearerToken(request: Request): string | undefined {
  return request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
}

function serve(services: Services, route: Route, handle: AnyHandler): RequestHandler {
  return async (request, response) => {
    const token = route.access === "anyone" ? undefined : bearerToken(request);
    const viewer = token ? await findViewer(services, token) : null;
    requireAccess(route.access, viewer);

    if (route.body) await readBody(request, response);
    const input = readCall(route, {
      id: request.params.id,
      query: request.query,
      body: request.body,
      idempotencyKey: request.get(idempotencyHeader),
    });
    const answer = await handle({ ...services, viewer }, input);

    response.status(successStatus(route)).set("Cache-Control", "no-store");
    if (route.response) response.json(answer);
    else response.end();
  };
}

/** Serves every route of the contract behind its own guard and validation. */
export function bindRoutes(services: Services, handlers: Handlers<Routes>): Router {
  const router = express.Router();
  for (const [name, handle] of Object.entries(handlers)) {
    const route: Route = routes[name as RouteName];
    router[route.method](route.path, serve(services, route, handle as AnyHandler));
  }
  return router;
}
