import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { keys } from "../../runtime/keys";

/** Fetched once for each showing, so that an offer stays in place after it is taken. */
export function useSuggestions(): UseQueryResult<{ memberIds: string[]; spaceIds: string[] }> {
  const { api, queryClient } = useRuntime();
  return useQuery({
    queryKey: keys.suggestions(useId()),
    async queryFn() {
      const { members, spaces } = await api.getSuggestions();
      return {
        memberIds: entities.profile.store(queryClient, members),
        spaceIds: entities.space.store(queryClient, spaces),
      };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
