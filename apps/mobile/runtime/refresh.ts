import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { closeSheet } from "../stores/overlay-store";
import { keys } from "./keys";

const contentKeys = [
  keys.posts(),
  keys.thread(),
  keys.comments(),
  keys.revisions(),
  keys.notifications(),
];

/** Fetches again what is on screen under these keys, and the rest when it is next shown. */
export function refresh(client: QueryClient, ...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) void client.invalidateQueries({ queryKey });
}

/** After a change that touches many posts and comments at once, such as a rename or a mute. */
export function refreshContent(client: QueryClient): void {
  refresh(client, ...contentKeys, keys.badges);
}

/** On a summons: the phone may hold the text on trial, beside its author's name. */
export function dropContent(client: QueryClient): void {
  closeSheet();

  for (const queryKey of [keys.entities("post"), ...contentKeys])
    void client.resetQueries({ queryKey });
}

/** Holds a case back until the badges have seen any new summons, and dropped the content. */
export async function afterSummonsCheck<Cases>(
  client: QueryClient,
  fetching: Promise<Cases>,
): Promise<Cases> {
  const cases = await fetching;
  await client.refetchQueries({ queryKey: keys.badges });
  return cases;
}
