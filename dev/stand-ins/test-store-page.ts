import type { Sale, StoreAccount, StoreEvent, StoreOutcome } from "./test-store-shapes";

const eventLabels: Record<StoreEvent, string> = {
  stop_renewing: "Cancel subscription",
  expire: "Expire subscription now",
  approve: "Approve pending purchase",
  refund: "Refund everything",
};

const outcomeLabels: Record<StoreOutcome, string> = {
  succeed: "Succeed",
  cancel: "Are cancelled",
  fail: "Fail",
  pending: "Stay pending",
  stall: "Stall",
};

function describe({ product, state, active, expiresAt, willRenew }: Sale): string {
  if (state !== "paid" || !expiresAt) return `${product}: ${state}`;
  const ending = active ? "ends" : "ended";
  return `${product}: ${willRenew ? "renews" : ending} on ${expiresAt.slice(0, 10)}`;
}

function buttons(name: string, labels: Record<string, string>, chosen?: string): string {
  return Object.entries(labels)
    .map(([value, label]) => {
      const tick = value === chosen ? "✓ " : "";
      return `<button name="${name}" value="${value}">${tick}${label}</button>`;
    })
    .join("");
}

/** The test store's subscription page. It holds no text that a member wrote. */
export function testStorePage({ outcome, sales }: StoreAccount): string {
  const lines = sales.length > 0 ? sales.map(describe) : ["Nothing bought yet"];
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test store</title>
<link rel="icon" href="data:,">
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  main { max-width: 32rem; margin: auto; padding: 0 1rem }
  button { font: inherit; min-height: 44px; margin: 0 .5rem .5rem 0; padding: 0 1rem }
</style>
<main>
  <h1>Test store</h1>
  <form method="post">
    <h2>Purchases</h2>
    <ul>${lines.map((line) => `<li>${line}</li>`).join("")}</ul>
    ${buttons("event", eventLabels)}
    <h2>From now on, purchases</h2>
    ${buttons("outcome", outcomeLabels, outcome)}
  </form>
</main>
</html>`;
}
