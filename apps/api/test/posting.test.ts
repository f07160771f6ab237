import { expect, it } from "vitest";
import { serverForFile, times } from "./support";

const server = await serverForFile();

it("publishes, edits and deletes a post", async () => {
  const [mara, teo] = await times(2, () => server.visitor());
  const [{ id }, again] = await times(2, () =>
    mara.createPost({ text: `Hello <@${teo.id}>`, idempotencyKey: "a" }),
  );
  expect(again).toMatchObject({ id, mentions: [{ id: teo.id }] });
  await mara.editPost({ id, text: "Hello" });
  expect(await teo.getPost({ id })).toMatchObject({ text: "Hello", author: { id: mara.id } });
  await mara.deletePost({ id });
  await expect(teo.getPost({ id })).rejects.toMatchObject({ code: "not_found" });
});
