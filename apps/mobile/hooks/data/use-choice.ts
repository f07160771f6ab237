import type { ApiClient } from "@isego/contract";
import { onlineManager } from "@tanstack/react-query";
import { NoAnswer } from "../../lib/connection";
import { haptics } from "../../lib/haptics";
import { useRuntime } from "../../providers/runtime-provider";
import type { Entity } from "../../runtime/entities";
import { reportFailure } from "../../runtime/report-failure";
import type { Runtime } from "../../runtime/start-runtime";

interface Choice<Thing, Value> {
  kind: Entity<Thing>;
  current(thing: Thing): Value;
  /** What changes in a thing that held another value. */
  changes(thing: Thing, value: Value): Partial<Thing>;
  send(api: ApiClient, id: string, value: Value): Promise<Partial<Thing> | void>;
  onStored?(runtime: Runtime, thing: Thing, value: Value): void;
}

/**
 * Makes the hook for a choice that shows at once, such as a reaction or a follow. One call is
 * under way at a time and the latest tap wins, so answers can't arrive out of order. A refusal
 * puts back what the server last confirmed.
 */
export function choiceHook<Thing extends { id: string }, Value>(
  choice: Choice<Thing, Value>,
): () => (thing: Thing, value: Value) => void {
  const underWay = new Map<string, { wanted: Value }>();

  async function choose(runtime: Runtime, thing: Thing, value: Value): Promise<void> {
    if (!onlineManager.isOnline()) return reportFailure(new NoAnswer("offline"));

    const { api, queryClient, memberId } = runtime;
    const queryKey = choice.kind.key(thing.id);
    const show = (shown: Value): void =>
      choice.kind.patch(queryClient, thing.id, (now) =>
        choice.current(now) === shown ? {} : choice.changes(now, shown),
      );

    haptics.tap();
    // An answer that was asked for before the tap would undo it.
    void queryClient.cancelQueries({ queryKey });
    show(value);

    const name = `${memberId} ${thing.id}`;
    const running = underWay.get(name);
    if (running) {
      running.wanted = value;
      return;
    }

    const run = { wanted: value };
    underWay.set(name, run);
    let confirmed = choice.current(thing);
    try {
      let answer: Partial<Thing> | void;
      do {
        const sent = run.wanted;
        answer = await choice.send(api, thing.id, sent);
        confirmed = sent;
      } while (run.wanted !== confirmed);
      choice.kind.patch(queryClient, thing.id, () => answer ?? {});
      choice.onStored?.(runtime, thing, confirmed);
    } catch (error) {
      reportFailure(error);
      // The thing may be gone, or the choice may have been stored unheard.
      void queryClient.prefetchQuery({
        queryKey,
        queryFn: () => choice.kind.fetch(api, thing.id),
        staleTime: 0,
      });
    } finally {
      show(confirmed);
      underWay.delete(name);
    }
  }

  return function useChoice() {
    const runtime = useRuntime();
    return (thing, value) => void choose(runtime, thing, value);
  };
}
