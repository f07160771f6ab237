import { randomUUID } from "node:crypto";
import type { TestServer } from "@isego/dev/testing/test-server";
import { courtOf, report, unanimous, vote } from "./court";
import { times } from "./support";

/** A word that occurs nowhere else, and that the search index keeps whole. */
const rareWord = () => `w${randomUUID().slice(-12)}`;
const rareWords = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, rareWord()])) as Record<Name, string>;

/** Gives the function that stages a member, Ida, who has left a row in every table that can name her. */
export function fullLifeOn(server: TestServer) {
  const court = courtOf(server);
  const { testStore } = server.services;

  return async function liveFully() {
    const personal = rareWords("signedName", "displayName", "bio", "note", "statement", "phone");
    const written = rareWords("draft", "post", "link", "comment", "hidden");
    const others = rareWords("name", "post", "reply");

    const ida = await server.visitor(personal.signedName);
    await ida.updateMe({ displayName: personal.displayName, bio: personal.bio });
    await ida.setPushToken({ token: `ExpoPushToken[${personal.phone}]` });
    await ida.updatePushSettings({ follows: false });
    const proof = await testStore.issueReceipt(ida.id, "lifetime");
    await ida.claimEntitlement(proof);

    const fellowJurors = await court.citizens(4);
    const judged = await court.openCase();
    await vote([ida, ...fellowJurors], judged.id, unanimous("warning"));

    const herJurors = await court.citizens(5);
    const accused = await court.accuse(ida, await ida.createPost({ text: written.hidden }));
    await ida.giveStatement({ id: accused.id, text: personal.statement });
    await vote(herJurors, accused.id, unanimous("hide"));

    const { post: rude } = await court.publish();
    await report(ida, rude, { note: personal.note });
    await times(2, async () => report(await server.visitor(), rude));

    const friend = await server.citizen(others.name);
    await Promise.all([ida.follow(friend), friend.follow(ida)]);
    const [muted, muter] = await times(2, () => server.visitor());
    await Promise.all([ida.mute(muted), muter.mute(ida)]);

    const post = await ida.createPost({ text: written.draft });
    await ida.editPost({
      id: post.id,
      text: `${written.post} https://example.org/${written.link}`,
    });
    await friend.setReaction({ id: post.id, kind: "disagree" });

    const mention = await friend.createPost({ text: `${others.post} <@${ida.id}>` });
    const comment = await ida.createComment({ id: mention.id, text: written.comment });
    await friend.createComment({ id: mention.id, parentId: comment.id, text: others.reply });
    await ida.setReaction({ id: mention.id, kind: "agree" });
    await friend.setReaction({ id: mention.id, kind: "agree" });
    await ida.savePost(mention);
    await ida.muteConversation(mention);
    await report(ida, mention, { note: personal.note });

    const space = await ida.createSpace({ name: `Space ${randomUUID()}` });
    await friend.joinSpace(space);
    const [closed, open] = await Promise.all(
      [1, 60].map(async (days) => {
        const question = { title: "Plant more trees", options: ["Yes", "No"] };
        const { id } = await ida.createProposal({
          id: space.id,
          ...question,
          closesAt: server.inHours(days * 24).toISOString(),
        });
        await friend.voteOnProposal({ id, optionIndex: 0 });
        return ida.voteOnProposal({ id, optionIndex: 1 });
      }),
    );

    const unknownToHer = [
      muter,
      judged.author,
      ...fellowJurors,
      ...herJurors,
      ...judged.reporters,
      ...accused.reporters,
    ];
    return {
      ida,
      friend,
      unknownToHer,
      personal,
      written,
      others,
      proof,
      judged,
      accused,
      post,
      mention,
      space,
      closed,
      open,
    };
  };
}
