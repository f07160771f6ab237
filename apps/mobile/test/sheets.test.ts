import { Refusal } from "@isego/contract";
import { beforeEach, describe, expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { expectGone, expectShown, openApp, settle, tap } from "./app";
import { buildTown, type Town } from "./town";

const RESPONSE_DELAY_MS = 5000;

let api: Town["api"], mara: Town["mara"], teo: Town["teo"];
beforeEach(async () => {
  ({ api, mara, teo } = await buildTown());
});

describe("the backdrop", () => {
  beforeEach(() => openApp(api, mara));

  it("closes the sheet when tapped", async () => {
    await tap("Post options");

    await tap("Close");

    expectGone("Copy text");
  });

  it("ignores the second half of a double tap that opened the sheet", async () => {
    fireEvent.press(screen.getByRole("button", { name: "Post options" }));
    await settle(160);

    await tap("Close");

    expectShown("Copy text");
  });
});

describe("a confirmation", () => {
  beforeEach(async () => {
    api.delays.set("deletePost", RESPONSE_DELAY_MS);
    await openApp(api, teo);
    await tap("Post options");
    await tap("Delete");
  });

  it("disables Cancel while its request is in flight", async () => {
    await tap("Delete");

    expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled();
  });

  it("closes when its request succeeds", async () => {
    await tap("Delete");
    await settle(RESPONSE_DELAY_MS);

    expectGone("Delete this post?");
  });
});

describe("the member menu", () => {
  async function openMemberMenu() {
    await openApp(api, mara, `/member/${teo.id}`);
    await tap("Member options");
  }

  it("stays open with Mute disabled while the request is in flight", async () => {
    api.delays.set("mute", RESPONSE_DELAY_MS);
    await openMemberMenu();

    await tap("Mute Teo Ruiz");

    expect(screen.getByRole("button", { name: /Mute Teo Ruiz/ })).toBeDisabled();
  });

  it("shows a mute as stored even if the profile refetch fails", async () => {
    await openMemberMenu();
    api.refusals.set("getProfile", new Refusal("internal"));

    await tap("Mute Teo Ruiz");

    expectShown("You muted this member");
  });

  it("closes after Unblock", async () => {
    await mara.block({ id: teo.id });
    await openMemberMenu();

    await tap("Unblock Teo Ruiz");

    expect(screen.queryByTestId("sheet")).not.toBeOnTheScreen();
  });
});
