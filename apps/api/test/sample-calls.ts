import { randomUUID } from "node:crypto";
import { routes, type Route, type RouteName } from "@isego/contract";
import type { TestMember, TestServer } from "@isego/dev/testing/test-server";
import { courtOf } from "./court";
import { password, signInSteps } from "./sign-in-support";

const methodOrder = ["get", "post", "put", "patch", "delete"];
const turnOf = ([name, { method }]: [string, Route]) =>
  name === "signOut" ? methodOrder.length : methodOrder.indexOf(method);

/** Every route, in an order in which no call takes away what a later one needs. */
export const everyRoute = Object.entries<Route>(routes).sort(
  (one, other) => turnOf(one) - turnOf(other),
) as [RouteName, Route][];

/** The fields of a route's query or body. */
export function fieldsOf({ query, body = query }: Route): string[] {
  return body?.keyType?.options ?? Object.keys(body?.shape ?? {});
}

/**
 * Gives the function that stages one of everything for a Citizen, and so a valid input for every
 * route. Ids go by the path and values by the field's name, so a new route seldom needs a line.
 */
export function sampleCallsOn(server: TestServer) {
  const court = courtOf(server);
  const signIn = signInSteps(server);
  const { testStore } = server.services;

  return async function stageFor(owner: TestMember) {
    await court.citizens(4);
    const judged = await court.openCase();
    const accused = await court.accuse(owner, await owner.createPost({ text: "Fools!" }));
    const { author: neighbour, post: neighboursPost } = await court.publish();
    const { email } = await signIn.newAccount();

    const values = {
      ...(await signIn.askForCode(email)),
      ...(await testStore.issueReceipt(owner.id, "lifetime")),
      email,
      password,
      charterVersionId: (await owner.getCharter()).id,
      signedName: "Mara Lind",
      token: `ExpoPushToken[${owner.id}]`,
      text: "The bridge reopens.",
      q: "bridge",
      kind: "agree",
      description: "For the east bank.",
      title: "Plant more trees",
      options: ["Yes", "No"],
      optionIndex: 1,
      closesAt: server.inHours(24).toISOString(),
      targetType: "post",
      targetId: neighboursPost.id,
      articleCode: "C1",
      note: "Insults the neighbours.",
      verdict: "hide",
    };

    const post = await owner.createPost(values);
    const space = await owner.createSpace({ name: randomUUID() });
    const subjects = {
      "/cases/:id/statement": accused,
      "/cases/": judged,
      "/comments/": await owner.createComment({ ...values, id: post.id }),
      "/members/": neighbour,
      "/notifications/": (await owner.listNotifications()).items[0],
      "/posts/": post,
      "/proposals/": await owner.createProposal({ ...values, id: space.id }),
      "/spaces/": space,
    };

    return (route: Route): Record<string, unknown> => {
      const fresh = { ...values, name: randomUUID() };
      const [, subject] = Object.entries(subjects).find(([at]) => route.path.startsWith(at)) ?? [];
      const fields = fieldsOf(route).map((field) => [field, fresh[field]]);
      return { id: subject?.id, ...Object.fromEntries(fields) };
    };
  };
}
