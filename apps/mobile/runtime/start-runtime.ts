import type { ApiClient, Refusal } from "@isego/contract";
import type { QueryClient } from "@tanstack/react-query";
import type { Device } from "../device/device";
import { explain, isRefusal } from "../lib/explain";
import { loadDraftStore, type DraftStore } from "../stores/draft-store";
import { createFeedViewStore, type FeedViewStore } from "../stores/feed-view-store";
import { showToastWithoutHaptics, useOverlays } from "../stores/overlay-store";
import { createApi } from "./create-api";
import { createQueryClient } from "./create-query-client";
import { keys } from "./keys";
import { openOfflineCache } from "./offline-cache";
import { writeSession, type Session } from "./session";

/** All that lives for one session. The next gets its own, so nothing passes between accounts. */
export interface Runtime {
  device: Device;
  /** Null while signed out. */
  memberId: string | null;
  api: ApiClient;
  queryClient: QueryClient;
  drafts: DraftStore;
  feedView: FeedViewStore;
  startSession(token: string): Promise<void>;
  endSession(): Promise<void>;
  /** Stops writing to the phone. The session goes on. */
  close(): void;
}

/** `handOver` gets the runtime that follows this one, when a session starts or ends. */
export async function startRuntime(
  device: Device,
  session: Session | null,
  handOver: (next: Runtime) => void,
): Promise<Runtime> {
  const queryClient = createQueryClient();
  const feedView = createFeedViewStore();
  const [drafts, offlineCache] = await Promise.all([
    loadDraftStore(session?.memberId ?? "nobody"),
    session && openOfflineCache(queryClient, feedView, session.memberId),
  ]);

  async function startSession(token: string): Promise<void> {
    const me = await createApi(device, token).getMe();
    const started = { token, memberId: me.id };
    await writeSession(device.vault, started);
    const next = await startRuntime(device, started, handOver);
    next.queryClient.setQueryData(keys.me, me);
    handOver(next);
  }

  // A late 401 for this session must not end the one after it.
  let ended = false;
  async function endSession(): Promise<void> {
    if (ended || !session) return;
    ended = true;
    useOverlays.setState({ sheet: null });
    await Promise.allSettled([device.vault.erase(), offlineCache?.erase()]);
    handOver(await startRuntime(device, null, handOver));
  }

  function onRefusal(refusal: Refusal): void {
    if (isRefusal(refusal, "unauthenticated") && !ended) {
      showToastWithoutHaptics(explain(refusal), "error");
      void endSession();
    }
    if (isRefusal(refusal, "oath_required", "suspended", "citizen_required")) {
      void queryClient.invalidateQueries({ queryKey: keys.me });
    }
  }

  const api = createApi(device, session?.token ?? null, onRefusal);
  return {
    device,
    memberId: session?.memberId ?? null,
    api,
    queryClient,
    drafts,
    feedView,
    startSession,
    endSession,
    close: () => offlineCache?.close(),
  };
}
