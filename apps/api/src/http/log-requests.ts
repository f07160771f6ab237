import type { Log } from "@isego/services";
import type { IRoute, RequestHandler } from "express";

/** Logs the route's pattern, not the address: ids and searches would tell who reads what. */
export function logRequests(log: Log): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.once("finish", () =>
      log.info("request", {
        method: request.method,
        route: (request.route as IRoute | undefined)?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - started),
      }),
    );
    next();
  };
}
