import { juryRules, type Notification } from "@isego/contract";
import { randomUUID } from "node:crypto";
import { conductArticle } from "./charter";
import { add, find, inDays, type FakeState } from "./state";

// What the server's rules would bring about. The fake has no copy of those rules.

/** Puts a post before a jury, and gives the case's id. */
export function summon(state: FakeState, jurorId: string, postId: string): string {
  const { author, text } = find(state.posts, postId);
  const basics = {
    id: randomUUID(),
    state: "deliberating" as const,
    targetType: "post" as const,
    articleCode: conductArticle.code,
    article: conductArticle,
    versions: [text ?? ""],
    deadline: inDays(juryRules.deliberationHours / 24),
    statement: null,
    closedAt: null,
    verdict: null,
    totals: null,
  };
  const notes = ["It insults the neighbours."];
  find(state.members, jurorId).cases.unshift({
    ...basics,
    role: "juror",
    notes,
    textAbove: [],
    myVote: null,
  });
  author.cases.unshift({
    ...basics,
    role: "author",
    targetId: postId,
    postId,
    canGiveStatement: true,
    createdAt: inDays(0),
  });
  return basics.id;
}

export function notify(
  state: FakeState,
  memberId: string,
  fields: Partial<Notification> & Pick<Notification, "kind">,
): Notification {
  return add(find(state.members, memberId).notifications, {
    readAt: null,
    actor: null,
    postId: null,
    commentId: null,
    text: null,
    mentions: [],
    case: null,
    proposal: null,
    ...fields,
  });
}
