import { afterAll, expect, it } from "vitest";
import { startTestServer } from "../testing/test-server";

const server = await startTestServer();
afterAll(() => server.stop());

it("shows mail and members as text, and no logins that don't exist", async () => {
  const member = await server.visitor("<img src=x> Sam");
  await server.services.testStore.setOutcome(member.id, "stall");
  await server.services.mailer.send({ to: member.email, subject: "<b>Code</b>", text: "123456" });

  const page = await (await fetch(`${server.url}/dev`)).text();
  expect(page).toContain("&lt;img src=x&gt; Sam");
  expect(page).toContain("&lt;b&gt;Code&lt;/b&gt;");
  expect(page).toContain("123456");
  expect(page).toContain("<option selected>stall</option>");
  expect(page).not.toContain("@isego.test");
});
