import { notify, summon } from "@isego/dev/stand-ins/fake-api/staging";
import { expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import { expectShown, openApp, tap } from "./app";
import { buildTown, type Town } from "./town";

const expectField = (value: string) => expect(screen.getByDisplayValue(value)).toBeVisible();

/** For each file under app/, less its groups: a visit, and what must then show. */
const visits: Record<string, (town: Town) => Promise<void>> = {
  async welcome({ api }) {
    await openApp(api, null);
    expectShown("Every opinion is welcome. Only conduct is judged.");
  },
  async "sign-in"({ api }) {
    await openApp(api, null, "/sign-in?page=signUp");
    expect(screen.getByLabelText("Sign up").props.source.uri).toMatch("/account/sign-up?locale=en");
  },
  async oath({ api }) {
    await openApp(api, api.member("", { sworn: false }));
    expectShown("mock a member");
  },
  async index({ api, mara }) {
    await openApp(api, mara);
    expectShown("Mill Lane needs a bus.");
  },
  async discover({ api, mara }) {
    await openApp(api, mara, "/discover");
    expectShown("Mill Lane needs a bus.");
    expectShown("Join");
  },
  async spaces({ api, mara }) {
    await openApp(api, mara, "/spaces");
    expectShown("How we get about.");
  },
  async jury({ api, post }) {
    const juror = api.member("Ines Okafor", { product: "yearly" });
    summon(api.state, juror.id, post.id);
    await openApp(api, juror, "/jury");
    expectShown("Your vote is awaited");
  },
  async "case/[id]"({ api, mara, post }) {
    await openApp(api, mara, `/case/${summon(api.state, mara.id, post.id)}`);
    expectShown("7-day suspension");
  },
  async compose({ api, teo }) {
    await openApp(api, teo, "/compose");
    expectShown("0 / 2,000");
  },
  async notifications({ api, mara, comment: { author, text, mentions } }) {
    notify(api.state, mara.id, { kind: "mention", actor: author, text, mentions });
    await openApp(api, mara, "/notifications");
    expectShown("Teo Ruiz mentioned you");
  },
  async "post/[id]/index"({ api, mara, post }) {
    await openApp(api, mara, `/post/${post.id}`);
    expectShown("Agreed, @Mara Lind?");
  },
  async "post/[id]/edit"({ api, teo, post }) {
    await openApp(api, teo, `/post/${post.id}`);
    await tap("Post options");
    await tap("Edit");
    expect(screen.getByLabelText("Your post")).toHaveTextContent("Mill Lane needs a bus.");
  },
  async "post/[id]/history"({ api, mara, teo, post }) {
    await teo.editPost({ id: post.id, text: "Mill Lane needs a tram." });
    await openApp(api, mara, `/post/${post.id}`);
    await tap(/Earlier versions/);
    expectShown("Mill Lane needs a bus.");
  },
  async "member/[id]/index"({ api, mara, teo }) {
    await openApp(api, mara, `/member/${teo.id}`);
    expectShown("Drives the number 12.");
  },
  async "member/[id]/followers"({ api, teo }) {
    await openApp(api, teo, `/member/${teo.id}/followers`);
    expectShown("Mara Lind");
  },
  async "member/[id]/following"({ api, mara }) {
    await openApp(api, mara, `/member/${mara.id}/following`);
    expectShown("Teo Ruiz");
  },
  async "member/[id]/report"({ api, mara, teo }) {
    await openApp(api, mara, `/member/${teo.id}/report`);
    expectShown("Mill Lane needs a bus.");
  },
  async "edit-profile"({ api, teo }) {
    await openApp(api, teo, "/edit-profile");
    expectField("Drives the number 12.");
  },
  async muted({ api, mara, teo }) {
    await mara.mute({ id: teo.id });
    await openApp(api, mara, "/muted");
    expectShown("Unmute");
  },
  async blocked({ api, mara, teo }) {
    await mara.block({ id: teo.id });
    await openApp(api, mara, "/blocked");
    expectShown("Unblock");
  },
  async "new-space"({ api, teo }) {
    await openApp(api, teo, "/new-space");
    expectShown("New Space");
  },
  async "space/[id]/index"({ api, mara, space }) {
    await openApp(api, mara, `/space/${space.id}`);
    expectShown("1 member · Organised by Teo Ruiz");
  },
  async "space/[id]/edit"({ api, teo, space }) {
    await openApp(api, teo, `/space/${space.id}/edit`);
    expectField("How we get about.");
  },
  async "space/[id]/propose"({ api, teo, space }) {
    await openApp(api, teo, `/space/${space.id}/propose`);
    expectShown("Option 2");
  },
  async "proposal/[id]"({ api, teo, proposal }) {
    await teo.voteOnProposal({ id: proposal.id, optionIndex: 0 });
    await openApp(api, teo, `/proposal/${proposal.id}`);
    expectShown("1 vote · 100%");
  },
  async upgrade({ api, mara }) {
    await openApp(api, mara, "/upgrade");
    expectShown("€24.99 a year");
  },
  async settings({ api, teo }) {
    await openApp(api, teo, "/settings");
    expectShown("Lifetime. It never expires.");
    expect(screen.getByRole("switch", { name: "Jury summons" })).toBeChecked();
  },
  async charter({ api, mara }) {
    await openApp(api, mara, "/charter");
    expectShown("It breaks the charter");
  },
  async "delete-account"({ api, mara }) {
    await openApp(api, mara, "/delete-account");
    expectShown("Delete my account in 30 days");
  },
  async "+not-found"({ api, mara }) {
    await openApp(api, mara, "/nowhere");
    expectShown("There is nothing here");
  },
};

it("visits every screen", () => {
  const screens = readdirSync(`${__dirname}/../app`, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/\(.*?\)\/|\.tsx$/g, ""));
  expect(Object.keys(visits).sort()).toEqual(screens.sort());
});

it.each(Object.entries(visits))("draws %s", async (_screen, visit) => visit(await buildTown()));
