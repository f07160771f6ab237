import { answerErrors, type JobTimer } from "@isego/api";
import { parseInput } from "@isego/contract";
import express, { type Router } from "express";
import { z } from "zod";
import { renderDevPage } from "./dev-page";
import type { DevServices } from "./dev-services";
import { storeRoutes } from "./store-routes";

const TEN_YEARS_IN_MINUTES = 10 * 366 * 24 * 60;

const mailQuery = z.object({ to: z.string().optional() });
const clockBody = z.object({ advanceMinutes: z.number().min(0).max(TEN_YEARS_IN_MINUTES) });

/** What is served under `/dev`. */
export function devRoutes(services: DevServices, jobs: JobTimer): Router {
  const { clock, mailer, pushSender } = services;
  const router = express.Router().use(express.json());

  router.get("/", async (_request, response) => {
    response.set("Cache-Control", "no-store").send(await renderDevPage(services));
  });

  router.get("/mail", (request, response) => {
    response.json({ items: mailer.read(parseInput(mailQuery, request.query).to) });
  });

  router.get("/pushes", (_request, response) => {
    response.json({ items: pushSender.read() });
  });

  router.post("/clock", async (request, response) => {
    await clock.advance(parseInput(clockBody, request.body).advanceMinutes);
    await jobs.runDue();
    response.json({ now: clock.now() });
  });

  router.use(storeRoutes(services, jobs));

  return router.use(answerErrors(services));
}
