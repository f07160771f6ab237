import type { Comment, Input } from "@isego/contract";
import { useMutation, type QueryClient, type UseMutationResult } from "@tanstack/react-query";
import { isRefusal } from "../../lib/explain";
import { withNewComment, withoutComment, type Thread } from "../../lib/thread/thread";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";

function changeThread(
  client: QueryClient,
  postId: string,
  change: (thread: Thread) => Thread,
): void {
  client.setQueriesData<Thread>(
    { queryKey: keys.thread(postId) },
    (thread) => thread && change(thread),
  );
  // A fetch that is under way may have been answered before the change.
  void client.invalidateQueries({ queryKey: keys.thread(postId), fetchStatus: "fetching" });
  refresh(client, entities.post.key(postId), keys.comments());
}

export function useAddComment(): UseMutationResult<Comment, Error, Input<"createComment">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (draft) => api.createComment(draft),
    onSuccess: (comment) =>
      changeThread(queryClient, comment.postId, (thread) => withNewComment(thread, comment)),
    // `not_found` means that the post or the parent comment was removed.
    onError(error, { id }) {
      if (isRefusal(error, "not_found"))
        refresh(queryClient, keys.thread(id), entities.post.key(id), keys.posts());
    },
  });
}

export function useDeleteComment(): (comment: Comment) => Promise<void> {
  const { api, queryClient } = useRuntime();
  return async ({ id, postId }) => {
    await api.deleteComment({ id });
    changeThread(queryClient, postId, (thread) => withoutComment(thread, id));
  };
}
