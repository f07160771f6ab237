import { requireOnline } from "../../lib/connection";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { useAction } from "./use-action";
import type { Loading } from "./use-paged";

/** Pull to refresh: the list, and the post, profile or Space above it. */
export function usePull(list: Loading): { onRefresh(): void; refreshing: boolean } {
  const { queryClient } = useRuntime();
  const { run, isRunning } = useAction(() => {
    requireOnline();
    void queryClient.refetchQueries({ queryKey: keys.entities(), type: "active" });
    return list.refetch();
  });
  return { onRefresh: () => run(), refreshing: isRunning };
}
