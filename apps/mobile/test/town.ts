import { mentionToken } from "@isego/contract";
import { FakeApi } from "@isego/dev/stand-ins/fake-api/fake-api";

export type Town = Awaited<ReturnType<typeof buildTown>>;

/** Mara, a Visitor, follows Teo, a Citizen who has a Space with a post and a Proposal in it. */
export async function buildTown() {
  const api = new FakeApi();
  const mara = api.member("Mara Lind");
  const teo = api.member("Teo Ruiz", { product: "lifetime", bio: "Drives the number 12." });
  await mara.follow({ id: teo.id });

  const space = await teo.createSpace({ name: "Streets", description: "How we get about." });
  const post = await teo.createPost({ text: "Mill Lane needs a bus.", spaceId: space.id });
  const comment = await teo.createComment({
    id: post.id,
    text: `Agreed, ${mentionToken(mara.id)}?`,
  });
  const proposal = await teo.createProposal({
    id: space.id,
    title: "Close Mill Lane to cars?",
    options: ["Yes", "No"],
    closesAt: "2027-03-08T12:00:00.000Z",
  });
  return { api, mara, teo, space, post, comment, proposal };
}
