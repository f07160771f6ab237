import { pageSize } from "@isego/contract";
import { FakeApi, type FakeMember } from "@isego/dev/stand-ins/fake-api/fake-api";
import { beforeEach, describe, it, jest } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { expectGone, expectShown, moveTo, openApp, settle, tap } from "./app";
import { ROW_HEIGHT, VIEWPORT } from "./setup/list-layout";

// 7,700 UTF-16 units, so that the offline cache has room for only one page of posts.
const PADDING = "👨‍👩‍👧‍👦".repeat(700);

const RESPONSE_DELAY_MS = 5000;

let api: FakeApi, reader: FakeMember, author: FakeMember;

beforeEach(async () => {
  api = new FakeApi();
  reader = api.member("Mara Lind");
  author = api.member("Teo Ruiz");
  await reader.follow({ id: author.id });
});

/** Creates "Post 1." to "Post <postCount>.", one second apart. */
async function createPosts(postCount: number) {
  for (let number = 1; number <= postCount; number += 1) {
    jest.setSystemTime(Date.now() + 1000);
    await author.createPost({ text: `Post ${number}.\n${PADDING}` });
  }
}

/** Scrolls one page at a time, so that each page is loaded before the list reaches it. */
async function scrollPastPages(pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const contentHeight = pageNumber * pageSize.default * ROW_HEIGHT;
    fireEvent.scroll(screen.getAllByRole("article")[0], {
      nativeEvent: {
        contentOffset: { x: 0, y: contentHeight - VIEWPORT.height },
        contentSize: { width: VIEWPORT.width, height: contentHeight },
        layoutMeasurement: VIEWPORT,
      },
    });
    await settle();
  }
}

async function closeApp() {
  await moveTo("background");
  screen.unmount();
}

describe("after a restart with the first page omitted from the offline cache", () => {
  beforeEach(async () => {
    await createPosts(70);
    await openApp(api, reader);
    await scrollPastPages(2);
    await closeApp();
  });

  it("does not count the omitted posts as new", async () => {
    await openApp(api, reader);

    expectGone(/new posts?$/);
  });

  it("does not count the omitted posts as new after a second restart", async () => {
    await openApp(api, reader);
    await closeApp();

    await openApp(api, reader);

    expectGone(/new posts?$/);
  });

  it("counts a post that was created while the app was closed", async () => {
    await author.createPost({ text: "Written overnight." });

    await openApp(api, reader);

    expectShown("1 new post");
  });

  it("loads the first page from the button above the list", async () => {
    await openApp(api, reader);

    await tap("Go to the newest posts");

    expectShown("Post 70.");
    expectGone("Go to the newest posts");
  });
});

it("requests the next page again after a refetch cancels it", async () => {
  await createPosts(35);
  await openApp(api, reader);
  api.delays.set("listFeed", RESPONSE_DELAY_MS);
  await scrollPastPages(1);

  // Muting invalidates the Feed while the second page is in flight.
  fireEvent.press(screen.getAllByRole("button", { name: "Post options" })[0]);
  await settle();
  await tap("Mute Teo Ruiz");
  await settle(4 * RESPONSE_DELAY_MS);

  expectShown("That’s everything");
});
