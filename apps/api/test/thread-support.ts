import type { TestMember, TestServer } from "@isego/dev/testing/test-server";
import { readAll } from "./support";

/** A post by Mara, two more members, and short ways to write in its thread and to read it. */
export async function startThread(server: TestServer) {
  const [mara, teo, ana] = await Promise.all(["Mara", "Teo", "Ana"].map(server.visitor));
  const post = await mara.createPost({ text: "Should the square be closed to cars?" });
  return {
    mara,
    teo,
    ana,
    post,
    say: (member: TestMember, text: string, parent?: { id: string }) =>
      member.createComment({ id: post.id, text, parentId: parent?.id }),
    read: (member: TestMember, query = {}) =>
      readAll((cursor) => member.listComments({ id: post.id, ...query, cursor })),
  };
}

export const textsOf = (items: { text: string | null }[]) => items.map((item) => item.text);
