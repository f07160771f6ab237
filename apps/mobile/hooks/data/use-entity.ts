import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { isRefusal } from "../../lib/explain";
import { useRuntime } from "../../providers/runtime-provider";
import type { Entity } from "../../runtime/entities";
import type { Loading } from "./use-paged";

export interface Fetched<Thing> extends Loading {
  data: Thing | undefined;
}

/** A query keeps its last data through an error. What the server says is gone must not show. */
export function unlessGone<Thing>({ data, error, refetch }: UseQueryResult<Thing>): Fetched<Thing> {
  return { data: isRefusal(error, "not_found") ? undefined : data, error, refetch };
}

/** Shows what is cached at once, and asks the server whether it still holds. */
export function useFetched<Thing>(
  kind: Entity<Thing>,
  id: string,
  options?: Pick<UseQueryOptions<Thing>, "enabled" | "refetchInterval">,
): Fetched<Thing> {
  const { api } = useRuntime();
  return unlessGone(
    useQuery({
      queryKey: kind.key(id),
      queryFn: () => kind.fetch(api, id),
      staleTime: 0,
      ...options,
    }),
  );
}

/** What a list has already brought. It fetches nothing. */
export function useCached<Thing>(kind: Entity<Thing>, id: string): Thing | undefined {
  return useFetched(kind, id, { enabled: false }).data;
}
