import { hostedPages, id, sharedPostPath } from "@isego/contract";
import type { Services } from "@isego/services";
import express, { type ErrorRequestHandler, type Router } from "express";
import type { Site } from "../site";
import { accountPages } from "./account-pages";
import { assets } from "./assets";
import { documentNames } from "./documents";
import { createShowPage } from "./show-page";

/** An address that can't be decoded is just another one where there is nothing. */
const passUndecodable: ErrorRequestHandler = (error: unknown, _request, _response, next) =>
  next(error instanceof URIError ? undefined : error);

/** All that the server shows in a browser or in the app's WebView. */
export function pages(services: Services, site: Site): Router {
  const show = createShowPage(site);
  const router = express.Router().use("/assets", assets()).use(accountPages(services, show));

  router.get("/", (_request, response) => {
    show(response, { view: "open-app", subject: "home", appLink: "isego://" });
  });

  // The post isn't looked up, so the page tells a stranger nothing, not even that it exists.
  router.get(sharedPostPath(":id"), (request, response, next) => {
    const { data: postId } = id.safeParse(request.params.id);
    if (!postId) return next();
    show(response, { view: "open-app", subject: "sharedPost", appLink: `isego://post/${postId}` });
  });

  for (const name of documentNames) {
    router.get(hostedPages[name], (_request, response) => {
      show(response, { view: "document", name });
    });
  }

  return router.use(passUndecodable).use((request, response, next) => {
    if (request.accepts("json", "html") !== "html") return next();
    show(response.status(404), { view: "not-found" });
  });
}
