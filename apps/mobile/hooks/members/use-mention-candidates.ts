import type { Profile } from "@isego/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { useSettled } from "../use-settled";

/** Whom to offer for the name being typed after an @. */
export function useMentionCandidates(typed: string, postId: string | undefined): Profile[] {
  const { api } = useRuntime();
  const q = useSettled(typed);
  const { data } = useQuery({
    queryKey: keys.members("mentions", postId, q),
    queryFn: () => api.searchMentions({ q, postId }),
    placeholderData: keepPreviousData,
  });
  return data?.items ?? [];
}
