import { entitlements } from "@isego/database";
import { lte } from "drizzle-orm";
import { expect, it, vi } from "vitest";
import { createJobTimer } from "../src/jobs/job-timer";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const { db, clock, testStore } = server.services;

it("stops once the step under way is done, and leaves the rest due", async () => {
  await times(3, async () => {
    const member = await server.visitor();
    await member.claimEntitlement(await testStore.issueReceipt(member.id, "lifetime"));
    await testStore.trigger(member.id, "refund");
  });
  await clock.advance(25 * 60);

  const jobs = createJobTimer(server.services);
  await new Promise((resolve) => {
    vi.spyOn(testStore, "lookUp").mockImplementation(({ storeTransactionId }) => {
      resolve(jobs.stop());
      return testStore.verify(storeTransactionId);
    });
    jobs.start(10);
  });

  expect(await db.$count(entitlements, entitlements.active)).toBe(2);
  expect(await db.$count(entitlements, lte(entitlements.dueAt, clock.now()))).toBe(2);
});
