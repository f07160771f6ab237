import { mentionToken, Refusal } from "@isego/contract";
import { beforeEach, describe, expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { expectGone, expectShown, openApp, setConnected, settle, tap, type } from "./app";
import { phone } from "./phone";
import { buildTown, type Town } from "./town";

let api: Town["api"], mara: Town["mara"], teo: Town["teo"], post: Town["post"];
beforeEach(async () => {
  ({ api, mara, teo, post } = await buildTown());
});

async function publish(text: string) {
  await tap("New post");
  await type("Your post", text);
  await tap("Post");
}

describe("a member", () => {
  it("can swear only once the charter is read to its end and signed", async () => {
    await openApp(api, api.member("", { sworn: false }));
    await type("Display name", "Ines Okafor");
    expect(screen.getByRole("checkbox", { name: "I swear" })).toBeDisabled();

    const inCharter = screen.getByText("Insults");
    fireEvent(inCharter, "layout", { nativeEvent: { layout: { height: 500 } } });
    fireEvent(inCharter, "contentSizeChange", 390, 2000);
    fireEvent.scroll(inCharter, { nativeEvent: { contentOffset: { y: 1500 } } });
    await tap("I swear", "checkbox");
    await tap("Confirm");
    expectShown("Follow members or join a Space");
  });

  it("posts, and finds the post in the Feed", async () => {
    await openApp(api, mara);
    await publish("The library should open on Sundays.");
    expect(screen.queryByLabelText("Your post")).not.toBeOnTheScreen();
    expectShown("The library should open on Sundays.");
  });

  it("reacts, and takes it back", async () => {
    await openApp(api, mara);
    await tap("Agree, 0");
    expect(await mara.getPost(post)).toMatchObject({ myReaction: "agree" });
    await tap("Agree, 1");
    expect(await mara.getPost(post)).toMatchObject({ myReaction: null });
  });

  it("replies to a comment, with a mention", async () => {
    await openApp(api, mara, `/post/${post.id}`);
    await tap("Reply to Teo Ruiz");
    await type("Add a comment", "Yes, @te");
    await tap(/^Mention Teo Ruiz/);
    await type("Add a comment", "Yes, @Teo Ruiz is right.");
    await tap("Send");

    expectShown("Yes, @Teo Ruiz is right.");
    const { items } = await mara.listMemberComments({ id: mara.id });
    expect(items).toMatchObject([{ depth: 1, text: `Yes, ${mentionToken(teo.id)} is right.` }]);
  });

  it("reports a post in the sheet", async () => {
    await openApp(api, mara);
    await tap("Post options");
    await tap("Report");
    expectGone(/Every opinion is welcome/);
    await tap("C1 · Insults", "radio");
    await type("What happened?", "It mocks the neighbours.");
    await tap("Submit report");
    expectShown("Submitted; a jury may be drawn");

    await tap("Done");
    expectShown("You reported this");
  });
});

describe("without an answer", () => {
  it("keeps the Feed readable offline, queues nothing, and holds a post back", async () => {
    await openApp(api, mara);
    await setConnected(api, false);
    expectShown("Offline");
    await tap("Agree, 0");
    expectShown("Try again when online");
    await publish("Written in a tunnel.");
    expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();

    await setConnected(api, true);
    expect(screen.getByRole("button", { name: "Post" })).toBeEnabled();
    expect(api.calls).not.toContain("setReaction");
    expect(api.calls).not.toContain("createPost");
  });

  it("starts from what the phone kept", async () => {
    await openApp(api, mara);
    await tap("New post");
    await type("Your post", "Half a thought");
    screen.unmount();

    api.reachable = false;
    await openApp(api, mara);
    expectShown("Mill Lane needs a bus.");
    await tap("New post");
    expect(screen.getByLabelText("Your post")).toHaveTextContent("Half a thought");
  });

  it("gives up after 15 seconds, and offers another try", async () => {
    api.delays.set("listSpaces", Infinity);
    await openApp(api, mara, "/spaces");
    await settle(14_000);
    expectGone(/took too long/);
    await settle(2000);
    expectShown(/took too long/);

    api.delays.clear();
    await tap("Try again");
    expectShown("Streets");
  });
});

describe("when the server refuses", () => {
  beforeEach(() => openApp(api, mara));

  it("401 leads to Welcome, and the token is forgotten", async () => {
    await mara.signOut();
    await tap("Agree, 0");
    expectShown("Sign up");
    expect(phone.keychain.size).toBe(0);
  });

  it("403 for a missing oath leads to the oath", async () => {
    mara.row.sworn = false;
    await tap("Agree, 0");
    expectShown("Charter oath");
  });

  it("403 for a suspension shows its end, and undoes the tap", async () => {
    mara.row.suspendedUntil = new Date(2027, 2, 8, 12);
    await tap("Agree, 0");
    expectShown(/suspended you until Mar 8/);
    expect(screen.getByRole("button", { name: "Agree, 0" })).not.toBeSelected();
  });

  it.each([
    ["citizen_required", "Buy Yearly"],
    ["membership_required", "Join this Space first."],
    ["blocked", /one of you has blocked the other/],
    ["forbidden", "You can’t do this here."],
  ] as const)("403 %s shows %s", async (code, text) => {
    api.refusals.set("setReaction", new Refusal(code));
    await tap("Agree, 0");
    expectShown(text);
  });

  it("429 names the limit and its end, and keeps the draft", async () => {
    const retryAt = new Date(2027, 2, 2, 9).toISOString();
    api.refusals.set("createPost", new Refusal("rate_limited", { limit: "posts", retryAt }));
    await publish("One more thing.");
    expectShown(/30 posts in 24 hours. You can post again on Mar 2/);
    expect(screen.getByLabelText("Your post")).toHaveTextContent("One more thing.");
  });
});
