import { beforeEach, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { expectGone, openApp, settle, tap } from "./app";
import { buildTown } from "./town";

const RESPONSE_DELAY_MS = 5000;

beforeEach(async () => {
  const { api, teo } = await buildTown();
  api.delays.set("deletePost", RESPONSE_DELAY_MS);
  await openApp(api, teo);
  await tap("Post options");
  await tap("Delete");
});

it("disables Cancel while the confirmed request is in flight", async () => {
  await tap("Delete");

  expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled();
});

it("closes when the confirmed request succeeds", async () => {
  await tap("Delete");
  await settle(RESPONSE_DELAY_MS);

  expectGone("Delete this post?");
});
