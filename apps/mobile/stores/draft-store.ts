import AsyncStorage from "@react-native-async-storage/async-storage";

export interface Draft<Values> {
  /** Sent with each try, so that a retry can't make the same thing twice. */
  idempotencyKey: string;
  values: Values;
}

/** One member's unsent writing. It outlives a kill and an expired session, but not a sign-out. */
export interface DraftStore {
  read<Values>(name: string): Draft<Values> | undefined;
  /** Resolves once the draft is safe on the phone. */
  write(name: string, draft: Draft<unknown>): Promise<void>;
  discard(name: string): Promise<void>;
  discardAll(): Promise<void>;
  isEmpty(): boolean;
}

export async function loadDraftStore(memberId: string): Promise<DraftStore> {
  const prefix = `drafts/v1/${memberId}/`;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  // One by one, so that a draft which can't be read takes no other with it.
  const reads = await Promise.allSettled(
    keys.map(async (key): Promise<[string, Draft<unknown>]> => [
      key,
      JSON.parse((await AsyncStorage.getItem(key)) ?? ""),
    ]),
  );
  const drafts = new Map(
    reads.flatMap((read) => (read.status === "fulfilled" ? [read.value] : [])),
  );

  return {
    read: <Values>(name: string) => drafts.get(prefix + name) as Draft<Values> | undefined,
    write(name, draft) {
      drafts.set(prefix + name, draft);
      return AsyncStorage.setItem(prefix + name, JSON.stringify(draft));
    },
    discard(name) {
      drafts.delete(prefix + name);
      return AsyncStorage.removeItem(prefix + name);
    },
    async discardAll() {
      await Promise.all([...keys, ...drafts.keys()].map((key) => AsyncStorage.removeItem(key)));
      drafts.clear();
    },
    isEmpty: () => drafts.size === 0,
  };
}
