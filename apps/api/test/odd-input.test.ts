import { hostedPages, idempotencyHeader, refusalBody, type Route } from "@isego/contract";
import { quotaUses } from "@isego/database";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { generated, oddBodies, oddIds, oddJson, oddTexts } from "./odd-values";
import { everyRoute, fieldsOf, sampleCallsOn } from "./sample-calls";
import { password, signInSteps } from "./sign-in-support";
import { serverForFile } from "./support";

const server = await serverForFile();
const member = await server.citizen();
const inputFor = await sampleCallsOn(server)(member);

let seed = Number(process.env.ODD_SEED ?? 1);
const numRuns = Number(process.env.ODD_RUNS ?? 5);
const texts = () => [...oddTexts, ...fc.sample(generated.text, { seed: seed++, numRuns })];
const jsons = () => [...oddJson, ...fc.sample(generated.json, { seed: seed++, numRuns })];

/** Half a surrogate pair has no UTF-8, so it goes as the bytes that a careless client would send. */
const inUrl = (text: string) =>
  encodeURIComponent(text.toWellFormed()).replaceAll("%EF%BF%BD", "%ED%A0%BD");

const inHeader = (text: string) => Buffer.from(text.replace(/\p{Cc}/gu, "")).toString("latin1");

/** A query, a form or a JSON object, with one field's value replaced by what is already encoded. */
function withField(form: "url" | "json", valid: object, field?: string, encoded?: string) {
  const [encode, is, and] = form === "url" ? [inUrl, "=", "&"] : [JSON.stringify, ":", ","];
  const others = Object.entries(valid).filter(([name, value]) => name !== field && value);
  const pairs = others.map(([name, value]) => encode(name) + is + encode(value));
  const joined = [...pairs, ...(field ? [encode(field) + is + encoded] : [])].join(and);
  return form === "url" ? joined : `{${joined}}`;
}

interface Call extends RequestInit {
  path: string;
}

/** A valid call, spoilt in one place at a time, so that each value gets as far as it can. */
function spoiltCalls(route: Route): Call[] {
  const { id, ...valid } = inputFor(route);
  const call = ({
    pathId = id,
    query = route.query && withField("url", valid),
    body = route.body && withField("json", valid),
    headers = {},
  }) => ({
    method: route.method.toUpperCase(),
    path: `${route.path.replace(":id", () => pathId)}?${query ?? ""}`,
    headers: {
      Authorization: `Bearer ${member.token}`,
      "Content-Type": "application/json",
      ...headers,
    },
    body,
  });

  // Every list checks its limit with the one schema.
  const isWorthSpoiling = (field: string) => field !== "limit" || route.path === "/feed";
  const spoilField = (field: string) =>
    route.query
      ? [...texts().map(inUrl), `1&${field}=2`].map((text) => ({
          query: withField("url", valid, field, text),
        }))
      : jsons().map((json) => ({ body: withField("json", valid, field, json) }));
  return [
    ...fieldsOf(route).filter(isWorthSpoiling).flatMap(spoilField),
    ...(id ? oddIds : []).map((text) => ({ pathId: inUrl(text) })),
    ...(route.body ? oddBodies : []).map((body) => ({ body })),
    ...(route.idempotent ? texts() : []).map((key) => ({
      headers: { [idempotencyHeader]: inHeader(key) },
    })),
  ].map(call);
}

async function send({ path, ...request }: Call) {
  const response = await fetch(server.url + path, request);
  const text = await response.text();
  if (response.status === 429) {
    // A limit would hide whatever lies behind it.
    const { rowCount } = await server.services.db.delete(quotaUses);
    if (rowCount) return send({ path, ...request });
  }
  const sent = JSON.stringify({ path, body: request.body, headers: request.headers }).slice(0, 400);
  expect.soft(response.status, sent).toBeLessThan(500);
  return { ok: response.ok, text, sent };
}

describe("odd input gets an answer or a refusal, and never a 500,", () => {
  it.each(everyRoute.filter(([, route]) => route.query ?? route.body ?? inputFor(route).id))(
    "from %s",
    async (_name, route) => {
      for (const call of spoiltCalls(route)) {
        const { ok, text, sent } = await send(call);
        if (!ok) expect.soft(refusalBody.safeParse(JSON.parse(text)).error, sent).toBeUndefined();
      }
    },
  );

  it.each(["/", "/p/", "/assets/", ...Object.values(hostedPages)])(
    "from the page %s",
    async (page) => {
      for (const text of texts()) {
        const odd = inHeader(text);
        const path = page.endsWith("/") ? page + inUrl(text) : `${page}?locale=${inUrl(text)}`;
        await send({ path, headers: { Accept: `text/html, ${odd}`, "Accept-Language": odd } });
      }
    },
  );

  const { signUp, signIn, resetPassword, deleteAccount } = hostedPages;
  it.each([
    [signIn, ["email", "password"]],
    [signUp, ["email", "password"]],
    [`${resetPassword}/resend`, ["email", "challengeId"]],
    [`${resetPassword}/confirm`, ["challengeId", "code", "newPassword"]],
    [`${deleteAccount}/confirm`, ["email", "eraseContent"]],
  ])("from the form at %s, which shows it only as text", async (path, fields) => {
    const { newAccount, askForCode } = signInSteps(server);
    for (const field of fields) {
      const { email } = await newAccount();
      const valid = { email, password, ...(await askForCode(email)) };
      for (const value of [...texts().map(inUrl), `1&${field}=2&${field}[a]=3`]) {
        const { text } = await send({
          path,
          method: "POST",
          headers: { "Content-Type": "application/x-www-form-urlencoded" },
          body: withField("url", valid, field, value),
        });
        expect(text).not.toContain("<script>alert");
      }
    }
  });
});
