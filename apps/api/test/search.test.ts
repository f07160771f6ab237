import { mentionToken } from "@isego/contract";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile, times } from "./support";

const server = await serverForFile();

async function finds(q: string, text: string) {
  const member = await server.visitor();
  const { id } = await member.createPost({ text });
  return idsOf((await member.searchPosts({ q })).items).includes(id);
}

describe("searching posts", () => {
  it.each([
    ["ecole", "École"],
    ["E\u0301COLE", "l’école"],
    ["strasse", "Die Straße"],
    ["STRAẞE", "Die Strasse"],
    ["tromso", "TROMSØ"],
    ["lodz", "Łódź"],
    ["istanbul", "İstanbul"],
    ["DIYARBAKIR", "Diyarbakır"],
    ["ΟΔΟΣ", "οδόστρωμα"],
    ["δημοσ,", "Δήμος"],
    ["مدرسة", "مَدْرَسَـــة"],
    ["2027", "٢٠٢٧"],
    ["میخواهم", "می\u200Cخواهم"],
    ["שלום", "שָׁלוֹם"],
    ["काम", "यह काम है"],
    ["预算", "城市预算会议"],
    ["预算会", "城市预算会议"],
    ["议", "城市预算会议"],
    ["wifi", "公共ＷｉＦｉ网络"],
    ["ｺｰﾋｰ", "朝のコーヒーです"],
    ["예산", "도시예산을 논의"],
    ["กิน", "ฉันกินข้าว"],
    ["100%", "It is 100% true"],
    ["🚲", "More 🚲🚲 lanes"],
    ["lanes cycl", "Cycling needs lanes"],
  ])("%j finds %j", async (q, text) => {
    expect(await finds(q, text)).toBe(true);
  });

  it.each([
    ["100%", "It is 10% true"],
    ["100%", "It costs 1000"],
    ["cycl lanes", "Cycling needs lanes"],
    ["cycling trams", "Cycling needs lanes"],
    ["कम", "यह काम है"],
    ["กัน", "ฉันกินข้าว"],
    ["バス", "パスを出す"],
    ["预算会", "预算，计算会"],
    ["%", "It is 100% true"],
    ["", "Anything"],
  ])("%j doesn't find %j", async (q, text) => {
    expect(await finds(q, text)).toBe(false);
  });

  it("never finds a post by the id in a mention", async () => {
    const { id } = await server.visitor();
    expect(await finds(id.slice(-12), `Thanks${mentionToken(id)}again`)).toBe(false);
    expect(await finds("again", `Thanks${mentionToken(id)}again`)).toBe(true);
  });

  it("finds any text by itself, whatever characters it holds", async () => {
    const odd = ["a' & !(b:* | \\", "𐐀".repeat(190), "ﷺ".repeat(190), "预".repeat(190)];
    const generated = fc.sample(fc.string({ unit: "grapheme" }), { seed: 1, numRuns: 30 });
    for (const text of [...odd, ...generated])
      expect(await finds(`x ${text}`, `x ${text}`), text).toBe(true);
    expect(await finds("ééé", "é".repeat(2000))).toBe(true);
  });

  it("pages newest first, follows an edit, and leaves out muted members", async () => {
    const [mara, teo, ines] = await times(3, () => server.visitor());
    const written = [];
    for (let n = 0; n < 6; n += 1) {
      written.unshift(await teo.createPost({ text: `Ferry ${n}` }));
      await ines.createPost({ text: "Ferry" });
    }
    const [edited, ...rest] = idsOf(written);
    await teo.editPost({ id: edited, text: "Funicular" });
    await mara.mute({ id: ines.id });

    const found = await readAll((cursor) => mara.searchPosts({ q: "ferry", cursor, limit: 2 }));
    expect(idsOf(found)).toEqual(rest);
    expect(idsOf((await mara.searchPosts({ q: "funicular" })).items)).toEqual([edited]);
  });
});

describe("searching posts by a rare term and a frequent prefix", () => {
  // Enough for the prefix to be left out of the index query: over 30 times the rare term's posts.
  const AUTHOR_COUNT = 40;
  const POSTS_PER_AUTHOR = 5;

  async function createPosts(texts: string[]) {
    const author = await server.visitor();
    for (const text of texts) await author.createPost({ text });
  }

  async function searchTexts(q: string, limit?: number) {
    const reader = await server.visitor();
    const posts = await readAll((cursor) => reader.searchPosts({ q, cursor, limit }));
    return posts.map((post) => post.text);
  }

  beforeAll(async () => {
    await times(AUTHOR_COUNT, () =>
      createPosts(Array<string>(POSTS_PER_AUTHOR).fill("Harbour 港")),
    );
    await createPosts(["Zeppelin hangar", "Zeppelin 港", "Zeppelin harbour"]);
  });

  it.each([
    ["zeppelin ha", ["Zeppelin harbour", "Zeppelin hangar"]],
    ["zeppelin har", ["Zeppelin harbour"]],
    ["zeppelin 港", ["Zeppelin 港"]],
    ["港 zepp", ["Zeppelin 港"]],
    ["harbour zepp", ["Zeppelin harbour"]],
    ["harbour zz", []],
    ["zepp ha", []],
  ])("%j returns %j", async (q, expectedTexts) => {
    expect(await searchTexts(q)).toEqual(expectedTexts);
  });

  it("paginates past a post that matches only the rare term", async () => {
    expect(await searchTexts("zeppelin ha", 1)).toEqual(["Zeppelin harbour", "Zeppelin hangar"]);
  });

  it("returns every match of the prefix alone", async () => {
    expect(await searchTexts("harb")).toHaveLength(AUTHOR_COUNT * POSTS_PER_AUTHOR + 1);
  });
});

describe("searching members and Spaces", () => {
  it("finds members by today's name, page by page", async () => {
    const named = await times(3, () => server.visitor("Søren Åberg"));
    const [renamed, ...rest] = named;
    await renamed.updateMe({ displayName: "王小明" });
    const found = await readAll((cursor) =>
      renamed.searchMembers({ q: "aberg sor", cursor, limit: 1 }),
    );
    expect(idsOf(found).sort()).toEqual(idsOf(rest).sort());
    expect(idsOf((await renamed.searchMembers({ q: "小明" })).items)).toEqual([renamed.id]);
  });

  it("finds a Space by its name or its description", async () => {
    const teo = await server.citizen();
    const space = await teo.createSpace({ name: "Écoles du quartier", description: "Cantines" });
    for (const q of ["ecole", "CANTINE"])
      expect((await teo.searchSpaces({ q })).items).toEqual([space]);
  });
});

describe("offering members to mention", () => {
  it("puts the thread first, then followed members, and nobody across a block", async () => {
    const [me, author, commenter, followed, stranger, blocker, blocked] = await times(7, (n) =>
      server.visitor(`Quill ${n}`),
    );
    const { id: postId } = await author.createPost({ text: "Thoughts?" });
    for (const member of [blocker, blocked, commenter, me]) {
      await member.createComment({ id: postId, text: "Some" });
    }
    await me.follow({ id: author.id });
    await me.follow({ id: followed.id });
    await me.block({ id: blocked.id });
    await blocker.block({ id: me.id });

    const offered = async (input: { q: string; postId?: string }) =>
      idsOf((await me.searchMentions(input)).items);
    expect(await offered({ q: "qui", postId })).toEqual(
      idsOf([commenter, author, followed, stranger]),
    );
    expect(await offered({ q: "", postId })).toEqual(idsOf([commenter, author, followed]));
    expect(await offered({ q: "" })).toEqual(idsOf([followed, author]));
    expect(await offered({ q: "quill 4", postId })).toEqual([stranger.id]);
  });
});

describe("suggestions", () => {
  it("offer who and what was active last, unless the member knows them already", async () => {
    const [me, fresh, followed, muted, blocker] = await times(5, () => server.citizen());
    const busy = await fresh.createSpace({ name: "Busy" });
    const empty = await fresh.createSpace({ name: "Empty" });
    await me.createSpace({ name: "Mine" });
    await fresh.createPost({ text: "Hello", spaceId: busy.id });
    for (const member of [me, followed, muted, blocker]) await member.createPost({ text: "Hello" });
    await me.follow({ id: followed.id });
    await me.mute({ id: muted.id });
    await blocker.block({ id: me.id });

    const { members, spaces } = await me.getSuggestions();
    expect(members[0].id).toBe(fresh.id);
    expect(idsOf(spaces).slice(0, 2)).toEqual([busy.id, empty.id]);
  });
});
