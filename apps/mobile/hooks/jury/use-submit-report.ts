import type { Input, Report } from "@isego/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { withChanges, type Thread } from "../../lib/thread/thread";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";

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
