import type { Deletion, Input, Me } from "@isego/contract";
import { useMutation, type QueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";

function showDeletion(client: QueryClient, deletion: Deletion | null): void {
  client.setQueryData<Me>(keys.me, (me) => me && { ...me, deletion });
  refresh(client, keys.me);
}

export function useRequestDeletion(): UseMutationResult<Deletion, Error, Input<"requestDeletion">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input) => api.requestDeletion(input),
    onSuccess: (deletion) => showDeletion(queryClient, deletion),
  });
}

export function useCancelDeletion(
  onCancelled: () => void,
): UseMutationResult<Deletion, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.cancelDeletion(),
    onSuccess() {
      showDeletion(queryClient, null);
      onCancelled();
    },
  });
}

export function useExportData(): UseMutationResult<void, Error, void> {
  const { api, device } = useRuntime();
  return useMutation({
    mutationFn: async () =>
      device.sharing.shareJson(
        "isego-export.json",
        JSON.stringify(await api.exportData(), null, 2),
      ),
  });
}
