import { id, type Product, type PurchaseProof } from "@isego/contract";
import { onlyRow, type Database } from "@isego/database";
import type { Clock, ReceiptVerifier, VerifiedPurchase } from "@isego/services";
import { addHours } from "date-fns/addHours";
import { and, eq, gt, lte, type SQL } from "drizzle-orm";
import {
  TEST_STORE,
  type Sale,
  type StoreAccount,
  type StoreEvent,
  type StoreOutcome,
} from "./test-store-shapes";
import { createStoreTables, sales, shoppers } from "./test-store-tables";

type SaleRow = typeof sales.$inferSelect;

/** A store in which each member has an account of their own, and nothing is charged. */
export interface TestStore extends ReceiptVerifier {
  account(memberId: string): Promise<StoreAccount>;
  setOutcome(memberId: string, outcome: StoreOutcome): Promise<void>;
  /** A purchase in the app. A yearly one renews, and what the member has is not sold twice. */
  sell(memberId: string, product: Product): Promise<Sale>;
  /** A purchase without the app. A yearly one ends at `expiresAt`, or in a year. */
  issueReceipt(memberId: string, product: Product, expiresAt?: Date): Promise<PurchaseProof>;
  finish(saleId: string): Promise<void>;
  trigger(memberId: string, event: StoreEvent): Promise<void>;
}

const yearAfter = (time: Date): Date => addHours(time, 365 * 24);

function present({ id, product, state, expiresAt, willRenew, finished }: SaleRow, now: Date): Sale {
  return {
    storeTransactionId: id,
    product,
    state,
    active: state === "paid" && (!expiresAt || expiresAt > now),
    expiresAt: expiresAt?.toISOString() ?? null,
    willRenew,
    finished,
    proof: { store: TEST_STORE, receipt: id },
  };
}

function effectOf(event: StoreEvent, now: Date): [which: SQL, change: Partial<SaleRow>] {
  switch (event) {
    case "approve":
      return [eq(sales.state, "pending"), { state: "paid" }];
    case "stop_renewing":
      return [eq(sales.willRenew, true), { willRenew: false }];
    case "expire":
      return [gt(sales.expiresAt, now), { expiresAt: now, willRenew: false }];
    case "refund":
      return [eq(sales.state, "paid"), { state: "refunded", willRenew: false }];
  }
}

export async function createTestStore(db: Database, clock: Clock): Promise<TestStore> {
  await createStoreTables(db);

  /** Reads sales, having first made the renewals that fell due since they were last read. */
  async function renewed(which: SQL): Promise<SaleRow[]> {
    const due = and(which, eq(sales.willRenew, true), lte(sales.expiresAt, clock.now()));
    const [lapsed] = await db.select().from(sales).where(due);
    if (!lapsed?.expiresAt) return db.select().from(sales).where(which).orderBy(sales.expiresAt);

    await db
      .update(sales)
      .set({ expiresAt: yearAfter(lapsed.expiresAt) })
      .where(and(due, eq(sales.id, lapsed.id)));
    return renewed(which);
  }

  async function add(sale: Omit<SaleRow, "id" | "expiresAt">, endsAt?: Date): Promise<Sale> {
    const now = clock.now();
    const expiresAt = sale.product === "yearly" ? (endsAt ?? yearAfter(now)) : null;
    const added = await db
      .insert(sales)
      .values({ ...sale, expiresAt })
      .returning();
    return present(onlyRow(added), now);
  }

  async function account(memberId: string): Promise<StoreAccount> {
    const [shopper] = await db.select().from(shoppers).where(eq(shoppers.memberId, memberId));
    const rows = await renewed(eq(sales.memberId, memberId));
    return {
      outcome: shopper?.outcome ?? "succeed",
      sales: rows.map((row) => present(row, clock.now())),
    };
  }

  async function verify(receipt: string): Promise<VerifiedPurchase | null> {
    const [row] = id.safeParse(receipt).success ? await renewed(eq(sales.id, receipt)) : [];
    if (!row || row.state === "pending") return null;
    const sale = present(row, clock.now());
    return { ...sale, expiresAt: row.expiresAt, buyerId: row.memberId, sandbox: false };
  }

  return {
    account,
    verify,
    lookUp: ({ storeTransactionId }) => verify(storeTransactionId),
    async setOutcome(memberId, outcome) {
      await db
        .insert(shoppers)
        .values({ memberId, outcome })
        .onConflictDoUpdate({ target: shoppers.memberId, set: { outcome } });
    },
    async sell(memberId, product) {
      const { outcome, sales: earlier } = await account(memberId);
      const owned = earlier.find(
        (sale) => sale.product === product && (sale.active || sale.state === "pending"),
      );
      if (owned) return owned;
      const state = outcome === "pending" ? "pending" : "paid";
      return add({ memberId, product, state, willRenew: product === "yearly", finished: false });
    },
    async issueReceipt(memberId, product, expiresAt) {
      const sale = { memberId, product, state: "paid", willRenew: false, finished: true } as const;
      return (await add(sale, expiresAt)).proof;
    },
    async finish(saleId) {
      await db.update(sales).set({ finished: true }).where(eq(sales.id, saleId));
    },
    async trigger(memberId, event) {
      const theirs = eq(sales.memberId, memberId);
      await renewed(theirs);
      const [which, change] = effectOf(event, clock.now());
      await db.update(sales).set(change).where(and(theirs, which));
    },
  };
}
