import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import type { Entity } from "../../runtime/entities";

/** Shows what is cached at once, and asks the server whether it still holds. */
export function useFetched<Thing>(
  kind: Entity<Thing>,
  id: string,
  options?: Pick<UseQueryOptions<Thing>, "enabled" | "refetchInterval">,
): UseQueryResult<Thing> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: kind.key(id),
    queryFn: () => kind.fetch(api, id),
    staleTime: 0,
    ...options,
  });
}

/** What a list has already brought. It fetches nothing. */
export function useCached<Thing>(kind: Entity<Thing>, id: string): Thing | undefined {
  return useFetched(kind, id, { enabled: false }).data;
}
