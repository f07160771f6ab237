import type { Case, Input, Report, Verdict } from "@isego/contract";
import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { withChanges, type Thread } from "../../lib/thread/thread";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { keys } from "../../runtime/keys";
import { afterSummonsCheck, refresh } from "../../runtime/refresh";
import { unlessGone, type Fetched } from "../data/use-entity";

export function useSubmitReport(): UseMutationResult<Report, Error, Input<"createReport">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (draft) => api.createReport(draft),
    onSuccess({ item, postId }) {
      entities.post.patch(queryClient, item.id, () => item);
      queryClient.setQueriesData<Thread>(
        { queryKey: keys.thread(postId) },
        (thread) => thread && withChanges(thread, item.id, item),
      );
      refresh(queryClient, keys.cases(), keys.comments());
    },
  });
}

export function useCase(id: string): Fetched<Case> {
  const { api, queryClient } = useRuntime();
  return unlessGone(
    useQuery({
      queryKey: keys.cases("one", id),
      queryFn: () => afterSummonsCheck(queryClient, api.getCase({ id })),
      staleTime: 0,
    }),
  );
}

/** Resolves once the case shows the locked vote. */
export function useCastVerdict(id: string): (verdict: Verdict) => Promise<void> {
  const { api, queryClient } = useRuntime();
  return async (verdict) => {
    await api.castVerdict({ id, verdict });
    refresh(queryClient, keys.badges);
    await queryClient.invalidateQueries({ queryKey: keys.cases() });
  };
}

export function useGiveStatement(): UseMutationResult<void, Error, Input<"giveStatement">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (statement) => api.giveStatement(statement),
    onSettled: () => refresh(queryClient, keys.cases()),
  });
}
