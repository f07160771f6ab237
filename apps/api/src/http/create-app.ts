import { Refusal } from "@isego/contract";
import type { Services } from "@isego/services";
import express, { type Express } from "express";
import { pages } from "../pages";
import { handlers } from "../routes";
import type { Site } from "../site";
import { answerErrors } from "./answer-errors";
import { bindRoutes } from "./bind-routes";
import { limitSignIns } from "./limit-sign-ins";
import { logRequests } from "./log-requests";
import { describeApi } from "./openapi";
import { securityHeaders } from "./security-headers";

export function createApp(services: Services, site: Site): Express {
  const openApi = describeApi(site.publicUrl);
  const app = express().disable("etag").set("trust proxy", site.trustedProxies);

  app.use(logRequests(services.log));
  app.use(securityHeaders);
  app.use(limitSignIns(services));
  app.use(bindRoutes(services, handlers));
  app.get("/openapi.json", (_request, response) => response.json(openApi));
  app.use(pages(services, site));
  app.use((_request, _response, next) => next(new Refusal("not_found")));
  app.use(answerErrors(services));
  return app;
}
