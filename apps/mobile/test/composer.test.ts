import { Refusal } from "@isego/contract";
import { beforeEach, describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { expectGone, expectShown, openApp, settle, tap, type } from "./app";
import { buildTown, type Town } from "./town";

const RESPONSE_DELAY_MS = 5000;

let api: Town["api"], mara: Town["mara"], teo: Town["teo"];
beforeEach(async () => {
  ({ api, mara, teo } = await buildTown());
});

async function startPost(text: string) {
  await openApp(api, mara, "/compose");
  await type("Your post", text);
}

describe("while a mention lookup is in flight", () => {
  const queryCandidate = () => screen.queryByRole("button", { name: /^Mention Teo Ruiz/ });

  beforeEach(async () => {
    await startPost("@T");
    api.delays.set("searchMentions", RESPONSE_DELAY_MS);
  });

  it("keeps a candidate that matches the new query", async () => {
    await type("Your post", "@teo");

    expect(queryCandidate()).toBeVisible();
  });

  it("removes a candidate that does not match the new query", async () => {
    await type("Your post", "@Ines");

    expect(queryCandidate()).not.toBeOnTheScreen();
  });
});

it("hides the previous error when the post is sent again", async () => {
  await startPost("Open the library on Sundays.");
  api.refusals.set("createPost", new Refusal("internal"));
  await tap("Post");
  expectShown(/^Something went wrong on our side/);
  api.refusals.clear();

  await tap("Post");

  expectGone(/^Something went wrong on our side/);
});

it("confirms a post whose response arrives after the composer was closed", async () => {
  api.delays.set("createPost", RESPONSE_DELAY_MS);
  await startPost("Open the library on Sundays.");
  await tap("Post");
  await tap("Close");

  await settle(RESPONSE_DELAY_MS);

  expectShown("Sent");
});

it("discards the edit draft of a post that is deleted", async () => {
  await openApp(api, teo);
  await tap("Post options");
  await tap("Edit");
  await type("Your post", "Mill Lane needs a tram.");
  await tap("Close");

  await tap("Post options");
  await tap("Delete");
  await tap("Delete");

  await tap("Your profile");
  await tap("Settings");
  await tap("Sign out");
  expectShown("You can sign in again at any time.");
});
