import type { Input, Me } from "@isego/contract";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { keys } from "../../runtime/keys";
import { refreshContent } from "../../runtime/refresh";

// Brings an expiry, a suspension or a new charter to an app that stays open.
const STANDING_POLL_MS = 60_000;

export const MeContext = createContext<Me | undefined>(undefined);

/** For the root layout, which hands the result down through `MeContext`. */
export function useMeQuery(): UseQueryResult<Me> {
  const { api, memberId } = useRuntime();
  return useQuery({
    queryKey: keys.me,
    queryFn: () => api.getMe(),
    enabled: memberId !== null,
    staleTime: 0,
    refetchInterval: STANDING_POLL_MS,
  });
}

/** The signed-in member, on any screen behind the sign-in. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error("useMe is for screens behind the sign-in");
  return me;
}

export function useUpdateProfile(): UseMutationResult<Me, Error, Input<"updateMe">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (changes) => api.updateMe(changes),
    onSuccess(me) {
      queryClient.setQueryData(keys.me, me);
      entities.profile.patch(queryClient, me.id, () => ({
        displayName: me.displayName,
        bio: me.bio,
      }));
      refreshContent(queryClient);
    },
  });
}
