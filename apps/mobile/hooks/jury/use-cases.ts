import type { Case, Input, Verdict } from "@isego/contract";
import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { afterSummonsCheck, refresh } from "../../runtime/refresh";
import { unlessGone, type Fetched } from "../data/use-entity";

// A statement may come, or the case close, while it is being read.
const OPEN_CASE_POLL_MS = 30_000;

export function useCase(id: string): Fetched<Case> {
  const { api, queryClient } = useRuntime();
  return unlessGone(
    useQuery({
      queryKey: keys.cases("one", id),
      queryFn: () => afterSummonsCheck(queryClient, api.getCase({ id })),
      staleTime: 0,
      refetchInterval: ({ state }) => state.data?.closedAt === null && OPEN_CASE_POLL_MS,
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
