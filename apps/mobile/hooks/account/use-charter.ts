import type { Charter, Input, Me } from "@isego/contract";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";
import { useLocale } from "./use-locale";

export function useCharter(): UseQueryResult<Charter> {
  const { api } = useRuntime();
  const locale = useLocale();
  return useQuery({
    queryKey: keys.charter(locale),
    queryFn: () => api.getCharter({ locale }),
    staleTime: 0,
  });
}

export function useSwearOath(): UseMutationResult<Me, Error, Input<"swearOath">> {
  const { api, queryClient } = useRuntime();
  const locale = useLocale();
  return useMutation({
    mutationFn: (oath) => api.swearOath(oath),
    onSuccess: (me) => queryClient.setQueryData(keys.me, me),
    // A newer charter may have come out while this one was being read.
    onError: () => refresh(queryClient, keys.charter(locale)),
  });
}
