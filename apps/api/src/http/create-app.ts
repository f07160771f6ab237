import { Refusal } from "@isego/contract";
import type { Services } from "@isego/services";
import express, { type Express } from "express";
import helmet from "helmet";
import { handlers } from "../routes";
import { answerErrors } from "./answer-errors";
import { bindRoutes } from "./bind-routes";
import { logRequests } from "./log-requests";
import { describeApi } from "./openapi";

/** Where the server stands, as the operator has set it up. */
export interface Site {
  publicUrl: string;
}

export function createApp(services: Services, site: Site): Express {
  const openApi = describeApi(site.publicUrl);
  const app = express().disable("etag");

  app.use(logRequests(services.log));
  app.use(helmet());
  app.use(bindRoutes(services, handlers));
  app.get("/openapi.json", (_request, response) => response.json(openApi));
  app.use((_request, _response, next) => next(new Refusal("not_found")));
  app.use(answerErrors(services));
  return app;
}
