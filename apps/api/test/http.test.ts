import { PassThrough } from "node:stream";
import { routes } from "@isego/contract";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { createLog } from "../src/log";
import { serverForFile } from "./support";

let logged = "";
const server = await serverForFile(
  createLog(
    "info",
    new PassThrough().on("data", (line) => (logged += line)),
  ),
);
const mara = await server.visitor("Mara Lind");

async function send(method: string, path: string, body?: string) {
  const headers = { Authorization: `Bearer ${mara.token}`, "Content-Type": "application/json" };
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, ...(response.status !== 204 && (await response.json())) };
}

it("says that it is up and ready", async () => {
  expect(await send("GET", "/health")).toEqual({ status: 204 });
  expect(await send("GET", "/ready")).toEqual({ status: 204 });
});

it.each([
  ["GET", "/nowhere", undefined, 404, "not_found"],
  ["GET", "/members/not-an-id", undefined, 404, "not_found"],
  ["GET", "/members/%E0%A4%A", undefined, 404, "not_found"],
  ["GET", "/me/muted?cursor=nonsense", undefined, 400, "invalid_input"],
  ["GET", "/me/muted?limit=101", undefined, 400, "invalid_input"],
  ["PATCH", "/me", "{", 400, "invalid_input"],
  ["PATCH", "/me", JSON.stringify({ bio: "a".repeat(300_000) }), 413, "too_large"],
])("refuses %s %s in the one error shape", async (method, path, body, status, code) => {
  expect(await send(method, path, body)).toMatchObject({
    status,
    error: { code, message: expect.any(String) },
  });
});

it("asks for a session before it reads a body", async () => {
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(`${server.url}/posts`, { method: "POST", headers, body: "{" });
  expect(response.status).toBe(401);
});

it("reads a body as JSON even if it is labelled otherwise", async () => {
  const headers = { Authorization: `Bearer ${mara.token}` };
  await fetch(`${server.url}/me`, { method: "PATCH", headers, body: '{"bio": "Cyclist"}' });
  expect(await mara.getMe()).toMatchObject({ bio: "Cyclist" });
});

it("takes a blank query parameter as not given", async () => {
  const { id } = await mara.createPost({ text: "Any news?" });
  const parent = await mara.createComment({ id, text: "None." });
  await mara.createComment({ id, text: "Still none.", parentId: parent.id });

  const blanks = "cursor=&limit=&sort=&repliesPerBranch=";
  expect((await send("GET", `/posts/${id}/comments?${blanks}`)).items).toHaveLength(2);
  expect(await send("GET", "/search/posts?q=")).toMatchObject({ status: 200, items: [] });
});

it("names each field at fault, and why", async () => {
  await expect(mara.updateMe({ displayName: "M", bio: "a".repeat(301) })).rejects.toMatchObject({
    message: "displayName is too short; bio is too long.",
    details: { fields: { displayName: "too_short", bio: "too_long" } },
  });
});

it("describes every route in /openapi.json", async () => {
  const { paths } = await send("GET", "/openapi.json");
  for (const [name, route] of Object.entries(routes)) {
    expect(paths[route.path.replace(":id", "{id}")][route.method].operationId).toBe(name);
  }
});

it("logs requests and failures without anything private", async () => {
  await mara.getProfile({ id: mara.id });
  const secret = "a private line\n    at the end";
  await server.services.db
    .execute(sql`select ${secret}::integer`)
    .catch((error) => server.services.log.error("query failed", error));

  await expect.poll(() => logged, { timeout: 30_000 }).toContain('"code":"22P02"');
  expect(logged).toContain('"route":"/members/:id"');
  for (const hidden of ["private line", "the end", mara.id, mara.token, mara.email, "Mara"]) {
    expect(logged).not.toContain(hidden);
  }
});
