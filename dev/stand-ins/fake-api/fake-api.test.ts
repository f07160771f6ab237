import {
  createClient,
  mentionToken,
  routes,
  type ApiClient,
  type Author,
  type PurchaseProof,
} from "@isego/contract";
import axios, { type CreateAxiosDefaults } from "axios";
import { randomUUID } from "node:crypto";
import { afterAll, expect, it } from "vitest";
import { storeRemote } from "../../testing/store-remote";
import { startTestServer } from "../../testing/test-server";
import { FakeApi } from "./fake-api";
import { mailedCode } from "./handlers/auth";
import { matchRoute } from "./serve";
import { notify, summon } from "./staging";
import { inDays } from "./state";

/** How to reach an API, and to bring about what no call of one member can. */
interface Backend {
  http: CreateAxiosDefaults;
  codeMailedTo(email: string): Promise<string>;
  receiptFor(memberId: string): Promise<PurchaseProof>;
  summon(jurorId: string, postId: string): Promise<unknown>;
  noteFollow?(memberId: string, actor: Author): void;
}

const server = await startTestServer();
afterAll(() => server.stop());

const report = { targetType: "post", articleCode: "C1", note: "Insults the neighbours." } as const;

const real: Backend = {
  http: { baseURL: server.url, proxy: false },
  async codeMailedTo(email) {
    const { items } = await (await fetch(`${server.url}/dev/mail?to=${email}`)).json();
    return items[0].text.match(/\d{6}/)[0];
  },
  receiptFor: (memberId) => storeRemote(server.url).issueReceipt(memberId, "yearly"),
  // With four more Citizens there are just five to draw.
  async summon(_jurorId, targetId) {
    for (let seat = 0; seat < 4; seat++) await server.citizen();
    for (let count = 0; count < 2; count++)
      await (await server.visitor()).createReport({ ...report, targetId });
  },
};

const { adapter, state } = new FakeApi();
const fake: Backend = {
  http: { adapter },
  codeMailedTo: async () => mailedCode,
  receiptFor: async () => ({ store: "test", receipt: "yearly" }),
  summon: async (jurorId, postId) => summon(state, jurorId, postId),
  noteFollow: (memberId, actor) => notify(state, memberId, { kind: "follow", actor }),
};

const words = ["code", "state", "status", "stage", "tier", "role", "kind", "myReaction", "myVote"];

/** An answer with its free text, ids and times blanked, and inner lists cut to one entry. */
function outline(value: unknown, key = ""): unknown {
  if (typeof value === "string") return words.includes(key) ? value : "string";
  if (Array.isArray(value))
    return value.slice(0, key === "items" ? undefined : 1).map((entry) => outline(entry));
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, outline(field, name)]),
  );
}

/** Three members call every route, rightly and wrongly. Gives each answer's status and outline. */
async function tour(backend: Backend) {
  const http = axios.create({ ...backend.http, validateStatus: null });
  const answers: { route: string; status: number; shape: unknown }[] = [];
  const clientFor = (token?: string) =>
    createClient(async (request) => {
      const { method, path: url, query: params, body } = request;
      const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      const { status, data } = await http.request({ method, url, params, data: body, headers });
      const route = matchRoute(request).name;
      // The contract leaves the export's contents open.
      answers.push({ route, status, shape: route === "exportData" ? typeof data : outline(data) });
      return data;
    });

  const anyone = clientFor();
  const password = "a long enough password";
  const charter = await anyone.getCharter();
  await anyone.checkHealth();
  await anyone.checkReady();
  await anyone.getMe();

  async function join(signedName: string): Promise<ApiClient & { id: string }> {
    const email = `${signedName.toLowerCase()}@example.org`;
    const { challengeId } = await anyone.signUp({ email, password });
    const code = await backend.codeMailedTo(email);
    const client = clientFor((await anyone.verifyCode({ challengeId, code })).token);
    await client.getMe();
    await client.listFeed();
    return {
      ...client,
      id: (await client.swearOath({ charterVersionId: charter.id, signedName })).id,
    };
  }
  const [mara, teo, ines] = [await join("Mara"), await join("Teo"), await join("Ines")];

  await anyone.requestCode({ email: "mara@example.org" });
  await anyone.verifyCode({ challengeId: randomUUID(), code: "000000" });
  await anyone.signIn({ email: "mara@example.org", password });
  await anyone.signIn({ email: "mara@example.org", password: "not her password" });
  await mara.updateMe({ bio: "Cycles to work." });
  await mara.updateMe({ displayName: "M" });

  await mara.getEntitlement();
  await mara.createSpace({ name: "Streets" });
  await mara.claimEntitlement({ store: "test", receipt: "made up" });
  await mara.claimEntitlement(await backend.receiptFor(mara.id));
  await mara.getMe();

  const space = await mara.createSpace({ name: "Streets", idempotencyKey: "one" });
  const inSpace = { id: space.id };
  await mara.createSpace({ name: "STREETS" });
  await mara.editSpace({ ...inSpace, description: "How we get about." });
  await teo.editSpace({ ...inSpace, description: "Not his to edit." });
  await mara.createPost({ text: "Welcome, all.", spaceId: space.id });
  await teo.getSuggestions();
  await teo.joinSpace(inSpace);
  await teo.getSpace(inSpace);
  await teo.listSpaces();
  await teo.listMySpaces();
  await teo.listSpacePosts(inSpace);
  await teo.leaveSpace(inSpace);
  await teo.listSpaceMembers(inSpace);

  const ballot = { title: "Close Mill Lane?", options: ["Yes", "No"], closesAt: inDays(7) };
  const proposal = await mara.createProposal({ ...inSpace, ...ballot });
  await teo.voteOnProposal({ id: proposal.id, optionIndex: 0 });
  await mara.voteOnProposal({ id: proposal.id, optionIndex: 0 });
  await teo.getProposal({ id: proposal.id });
  await mara.listProposals(inSpace);

  const onTeo = { id: teo.id };
  await ines.follow(onTeo);
  backend.noteFollow?.(teo.id, { id: ines.id, displayName: "Ines", tier: "visitor" });
  const [notification] = (await teo.listNotifications()).items;
  await teo.getBadges();
  await teo.markRead({ id: notification.id });
  await teo.getNotification({ id: notification.id });
  await teo.setPushToken({ token: "ExpoPushToken[teo]" });
  await teo.updatePushSettings({ follows: false });
  await teo.getPushSettings();
  await ines.follow({ id: randomUUID() });
  await ines.getProfile(onTeo);
  await teo.listFollowers(onTeo);
  await teo.listFollowing({ id: ines.id });

  const post = { id: (await teo.createPost({ text: `Buses, ${mentionToken(mara.id)}?` })).id };
  await teo.createPost({ text: " " });
  await teo.editPost({ ...post, text: "More buses." });
  await ines.editPost({ ...post, text: "Fewer buses." });
  await ines.listRevisions(post);
  await ines.setReaction({ ...post, kind: "agree" });
  await ines.savePost(post);
  await ines.muteConversation(post);
  await ines.listSavedPosts();
  await ines.unsavePost(post);
  await ines.unmuteConversation(post);
  await ines.setReaction({ ...post, kind: null });
  await ines.listFeed();
  await ines.listMemberPosts(onTeo);
  const { nextCursor } = await ines.listDiscover({ limit: 1 });
  await ines.listDiscover({ cursor: nextCursor ?? "" });
  await ines.getPost({ id: "no-such-post" });
  await ines.searchPosts({ q: "buses" });
  await ines.searchMembers({ q: "mara" });
  await ines.searchMentions({ q: "te" });
  await ines.searchSpaces({ q: "streets" });

  const comment = await ines.createComment({ ...post, text: "Which line?" });
  const reply = await teo.createComment({ ...post, text: "The 12.", parentId: comment.id });
  await ines.listComments(post);
  await ines.listReplies({ id: comment.id });
  await ines.getComment({ id: reply.id });
  await ines.listMemberComments(onTeo);
  await ines.deleteComment({ id: reply.id });
  await teo.deleteComment({ id: reply.id });

  await ines.createReport({ ...report, targetId: post.id, articleCode: "P1" });
  await ines.createReport({ ...report, targetId: post.id });
  await ines.createReport({ ...report, targetId: post.id });
  await ines.listMyReports();
  await ines.getPost(post);
  await backend.summon(mara.id, post.id);
  const trial = { id: (await mara.listJuryCases()).items[0].id };
  await teo.listMyCases();
  for (const verdict of ["hide", "warning"] as const) await mara.castVerdict({ ...trial, verdict });
  await mara.getCase(trial);
  for (const text of ["I meant no harm.", "Truly."]) await teo.giveStatement({ ...trial, text });
  await teo.getCase(trial);
  await ines.getCase(trial);

  await ines.unfollow(onTeo);
  await mara.mute(onTeo);
  await mara.listMuted();
  await mara.unmute(onTeo);
  await mara.block(onTeo);
  await mara.listBlocked();
  await mara.unblock(onTeo);
  await teo.deletePost(post);
  await teo.exportData();
  await teo.requestDeletion();
  await teo.getMe();
  await teo.cancelDeletion();
  await teo.signOut();
  await teo.getMe();
  return answers;
}

const [ofServer, ofFake] = [await tour(real), await tour(fake)];

it.each(Object.keys(routes))(
  "the fake answers %s with the server's statuses and shapes",
  (name) => {
    const expected = ofServer.filter(({ route }) => route === name);
    expect(expected.some(({ status }) => status < 300)).toBe(true);
    expect(ofFake.filter(({ route }) => route === name)).toEqual(expected);
  },
);
