import { invalidInput, Refusal } from "@isego/contract";
import { isMissingReference, isOutage } from "@isego/database";
import type { Services } from "@isego/services";
import type { ErrorRequestHandler } from "express";

// Time doesn't lift a ceiling, but clients expect the header with every 429.
const CEILING_RETRY_SECONDS = 24 * 60 * 60;

/** Express and its body parser mark the errors that are the caller's fault with a status. */
function statusOf(error: unknown): number {
  return error instanceof Error && "status" in error ? Number(error.status) : 500;
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError || isMissingReference(error)) return new Refusal("not_found");
  if (statusOf(error) === 413) return new Refusal("too_large");
  if (statusOf(error) < 500) return invalidInput({ body: "invalid" });
  return new Refusal(isOutage(error) ? "unavailable" : "internal");
}

export function answerErrors({ clock, log }: Services): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const refusal = toRefusal(error);
    if (refusal.status >= 500) log.error("request failed", error);
    if (refusal.code === "rate_limited") {
      const { retryAt } = refusal.details;
      const seconds = retryAt
        ? Math.ceil((Date.parse(retryAt) - clock.now().getTime()) / 1000)
        : CEILING_RETRY_SECONDS;
      response.set("Retry-After", String(Math.max(1, seconds)));
    }
    response.status(refusal.status).json(refusal.toBody());
  };
}
