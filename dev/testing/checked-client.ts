import assert from "node:assert/strict";
import { routes, type ApiClient, type Route, type RouteName } from "@isego/contract";

/** Fails any answer that holds more or less than the contract says, so nothing leaks unseen. */
export function checkedClient(client: ApiClient): ApiClient {
  const calls = Object.entries<Route>(routes).map(([name, route]) => [
    name,
    async (input: never) => {
      const answer = await client[name as RouteName](input);
      assert.deepEqual(answer, route.response?.parse(answer));
      return answer;
    },
  ]);
  return Object.fromEntries(calls) as ApiClient;
}
