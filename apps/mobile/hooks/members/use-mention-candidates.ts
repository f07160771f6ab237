import { samenessKey, type Profile } from "@isego/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { useSettled } from "../use-settled";

/** The members who match `query`, the text typed after an @. */
export function useMentionCandidates(query: string, postId: string | undefined): Profile[] {
  const { api } = useRuntime();
  const debouncedQuery = useSettled(query);
  const { data, isPlaceholderData } = useQuery({
    queryKey: keys.members("mentions", postId, debouncedQuery),
    queryFn: () => api.searchMentions({ q: debouncedQuery, postId }),
    placeholderData: keepPreviousData,
  });

  const candidates = data?.items ?? [];
  const isForEarlierQuery = isPlaceholderData || debouncedQuery !== query;
  if (!isForEarlierQuery) return candidates;
  return candidates.filter(({ displayName }) =>
    samenessKey(displayName).includes(samenessKey(query)),
  );
}
