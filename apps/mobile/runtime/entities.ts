import type { ApiClient, Page, Post, Profile, Proposal, Space } from "@isego/contract";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import { keys } from "./keys";

/** Lists hold ids, and each thing is cached once, so a change shows on every screen at once. */
export interface Entity<Thing> {
  key(id: string): QueryKey;
  fetch(api: ApiClient, id: string): Promise<Thing>;
  read(client: QueryClient, id: string): Thing | undefined;
  patch(client: QueryClient, id: string, changes: (thing: Thing) => Partial<Thing>): void;
  /** Caches what the server sent, unless it has changed here since `askedAt`. Gives the ids. */
  store(client: QueryClient, things: Thing[], askedAt?: number): string[];
}

export type IdPages = InfiniteData<Page<string>, string>;

function entity<Thing extends { id: string }>(
  name: string,
  fetch: Entity<Thing>["fetch"],
): Entity<Thing> {
  const key = (id: string): QueryKey => keys.entities(name, id);
  return {
    key,
    fetch,
    read: (client, id) => client.getQueryData<Thing>(key(id)),
    patch(client, id, changes) {
      client.setQueryData<Thing>(key(id), (thing) => thing && { ...thing, ...changes(thing) });
    },
    store: (client, things, askedAt = Infinity) =>
      things.map((thing) => {
        const changedAt = client.getQueryState(key(thing.id))?.dataUpdatedAt ?? 0;
        if (changedAt <= askedAt) client.setQueryData(key(thing.id), thing);
        return thing.id;
      }),
  };
}

export const entities = {
  post: entity<Post>("post", (api, id) => api.getPost({ id })),
  profile: entity<Profile>("profile", (api, id) => api.getProfile({ id })),
  space: entity<Space>("space", (api, id) => api.getSpace({ id })),
  proposal: entity<Proposal>("proposal", (api, id) => api.getProposal({ id })),
};

/** Fetches a page, caches what is on it, and gives the page as ids. */
export async function fetchIds<Thing>(
  client: QueryClient,
  kind: Entity<Thing>,
  fetchPage: () => Promise<Page<Thing>>,
): Promise<Page<string>> {
  const askedAt = Date.now();
  const { items, nextCursor } = await fetchPage();
  return { items: kind.store(client, items, askedAt), nextCursor };
}
