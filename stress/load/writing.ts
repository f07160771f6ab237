import { mentionToken, reactionKinds } from "@isego/contract";
import { newKey, recent, type Action, type Member, type Town, type Written } from "./town";

/** The text doubles as the key, which outlives edits and deletion: the audit reads mentions there. */
function newRemark({ random, members }: Town): { text: string; idempotencyKey: string } {
  const text = `${newKey()} ${random.below(3) === 0 ? mentionToken(random.pick(members).id) : "."}`;
  return { text, idempotencyKey: text };
}

export async function post(town: Town, author: Member): Promise<Written | undefined> {
  const remark = newRemark(town);
  const fact = `${author.id} wrote ${remark.text}`;
  const made = await town.ledger.write(fact, remark.text, () => author.createPost(remark));
  if (!made) return undefined;
  const written = { type: "post", id: made.id, postId: made.id, author, fact } as const;
  town.written.push(written);
  return written;
}

export const comment: Action = async (town, author) => {
  const { type, id, postId } = recent(town, town.written);
  const remark = newRemark(town);
  const fact = `${author.id} wrote ${remark.text}`;
  const made = await town.ledger.write(fact, remark.text, () =>
    author.createComment({ ...remark, id: postId, parentId: type === "comment" ? id : null }),
  );
  if (made) town.written.push({ type: "comment", id: made.id, postId, author, fact });
};

export const edit: Action = async (town) => {
  const { type, id, author, fact } = recent(town, town.written);
  const text = newKey();
  if (type === "post") await town.ledger.write(fact, text, () => author.editPost({ id, text }));
};

export const withdraw: Action = (town) => {
  const { type, id, author, fact } = recent(town, town.written);
  const remove = type === "post" ? author.deletePost : author.deleteComment;
  return town.ledger.write(fact, "deleted", () => remove({ id }));
};

export const react: Action = (town, member) => {
  const id = recent(town, town.written).postId;
  const kind = town.random.pick([...reactionKinds, null]);
  return town.ledger.write(`${member.id} reacted ${id}`, kind, () =>
    member.setReaction({ id, kind }),
  );
};

export const read: Action = async (town, member) => {
  await member.listFeed();
  await member.listNotifications();
  await member.listComments({ id: recent(town, town.written).postId });
};
