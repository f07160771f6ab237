import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

interface Draft<Values> {
  /** Sent with each try, so that a retry can't make the same thing twice. */
  idempotencyKey: string;
  values: Values;
}

/** One member's unsent writing. It outlives a kill and an expired session, but not a sign-out. */
export interface DraftStore {
  read<Values>(name: string): Draft<Values> | undefined;
  /** Resolves once it is safe on the phone. A draft keeps its key until it is discarded. */
  write(name: string, values: unknown, idempotencyKey?: string): Promise<void>;
  discard(name: string): Promise<void>;
  discardAll(): Promise<void>;
  isEmpty(): boolean;
  /** Discards a draft, and empties every form that shows it. */
  clear(name: string): void;
  /** Returns how to stop listening. */
  onClear(listener: (name: string) => void): () => void;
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
  const listeners = new Set<(name: string) => void>();

  function read<Values>(name: string): Draft<Values> | undefined {
    return drafts.get(prefix + name) as Draft<Values> | undefined;
  }

  function discard(name: string): Promise<void> {
    drafts.delete(prefix + name);
    return AsyncStorage.removeItem(prefix + name);
  }

  return {
    read,
    discard,
    write(name, values, idempotencyKey = read(name)?.idempotencyKey ?? randomUUID()) {
      const json = JSON.stringify({ idempotencyKey, values });
      // A copy, since a form goes on changing its values in place.
      drafts.set(prefix + name, JSON.parse(json));
      return AsyncStorage.setItem(prefix + name, json);
    },
    async discardAll() {
      await Promise.all([...keys, ...drafts.keys()].map((key) => AsyncStorage.removeItem(key)));
      drafts.clear();
    },
    isEmpty: () => drafts.size === 0,
    clear(name) {
      void discard(name);
      listeners.forEach((listener) => listener(name));
    },
    onClear(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
