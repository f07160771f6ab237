import type { JobTimer } from "@isego/api";
import { id, parseInput, products } from "@isego/contract";
import { entitlements } from "@isego/database";
import { and, eq, isNotNull } from "drizzle-orm";
import express, { type Request, type Router } from "express";
import { z } from "zod";
import { testStorePage } from "../stand-ins/test-store-page";
import { storeEvents, storeOutcomes } from "../stand-ins/test-store-shapes";
import type { DevServices } from "./dev-services";

const order = z.object({ memberId: id, product: z.enum(products) });
const receiptOrder = order.extend({
  expiresAt: z.iso.datetime({ offset: true }).pipe(z.coerce.date()).nullish(),
});
const command = z.union([
  z.object({ outcome: z.enum(storeOutcomes) }),
  z.object({ event: z.enum(storeEvents) }),
]);

const idIn = (request: Request): string => parseInput(z.object({ id }), request.params).id;

/** The test store's part of `/dev`. */
export function storeRoutes({ db, clock, testStore }: DevServices, jobs: JobTimer): Router {
  const router = express.Router();

  async function obey(request: Request): Promise<void> {
    const memberId = idIn(request);
    const given = parseInput(command, request.body);
    if ("outcome" in given) return testStore.setOutcome(memberId, given.outcome);

    await testStore.trigger(memberId, given.event);
    // Brings the server's next check forward, as moving the clock would for every member.
    await db
      .update(entitlements)
      .set({ dueAt: clock.now() })
      .where(and(eq(entitlements.memberId, memberId), isNotNull(entitlements.dueAt)));
    await jobs.runDue();
  }

  router.post("/receipts", async (request, response) => {
    const { memberId, product, expiresAt } = parseInput(receiptOrder, request.body);
    const proof = await testStore.issueReceipt(memberId, product, expiresAt ?? undefined);
    response.status(201).json(proof);
  });

  router.post("/store/sales", async (request, response) => {
    const { memberId, product } = parseInput(order, request.body);
    response.status(201).json(await testStore.sell(memberId, product));
  });

  router.post("/store/sales/:id/finish", async (request, response) => {
    await testStore.finish(idIn(request));
    response.status(204).end();
  });

  router
    .route("/store/:id")
    .get(async (request, response) => {
      response.json(await testStore.account(idIn(request)));
    })
    .post(async (request, response) => {
      await obey(request);
      response.status(204).end();
    });

  router
    .route("/store/:id/page")
    .get(async (request, response) => {
      response.send(testStorePage(await testStore.account(idIn(request))));
    })
    .post(express.urlencoded(), async (request, response) => {
      await obey(request);
      response.redirect(303, request.originalUrl);
    });

  return router;
}
