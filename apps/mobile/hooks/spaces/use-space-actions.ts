import type { Input, Proposal, Space } from "@isego/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { reshapeFeed } from "../../runtime/feed-cache";
import { keys } from "../../runtime/keys";
import { lists } from "../../runtime/lists";
import { refresh } from "../../runtime/refresh";
import { choiceHook } from "../data/use-choice";

export const useSetJoined = choiceHook<Space, boolean>({
  kind: entities.space,
  current: (space) => space.joined,
  changes: (space, joined) => ({ joined, memberCount: space.memberCount + (joined ? 1 : -1) }),
  send: (api, id, joined) => (joined ? api.joinSpace({ id }) : api.leaveSpace({ id })),
  onStored(runtime, space) {
    reshapeFeed(runtime);
    refresh(runtime.queryClient, lists.spaceMembers(space.id).key);
    // Not at once, so that a Space that was left by mistake is still there to join.
    void runtime.queryClient.invalidateQueries({ queryKey: keys.mySpaces, refetchType: "none" });
  },
});

export function useCreateSpace(): UseMutationResult<Space, Error, Input<"createSpace">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (draft) => api.createSpace(draft),
    onSuccess(space) {
      entities.space.store(queryClient, [space]);
      refresh(queryClient, keys.spaces());
    },
  });
}

export function useEditSpace(): UseMutationResult<Space, Error, Input<"editSpace">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (edit) => api.editSpace(edit),
    onSuccess: (space) => entities.space.store(queryClient, [space]),
  });
}

export function useCreateProposal(): UseMutationResult<Proposal, Error, Input<"createProposal">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (draft) => api.createProposal(draft),
    onSuccess(proposal) {
      entities.proposal.store(queryClient, [proposal]);
      refresh(queryClient, keys.proposals(proposal.spaceId));
    },
  });
}

export function useVote(): UseMutationResult<Proposal, Error, Input<"voteOnProposal">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (vote) => api.voteOnProposal(vote),
    async onSuccess(proposal) {
      await queryClient.cancelQueries({ queryKey: entities.proposal.key(proposal.id) });
      entities.proposal.store(queryClient, [proposal]);
    },
  });
}
