import type { Input, Post } from "@isego/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { entities, type IdPages } from "../../runtime/entities";
import { jumpToFeedTop } from "../../runtime/feed-cache";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";
import { useMe } from "../account/use-me";

export const getEditDraftName = (postId: string): string => `edit/${postId}`;

export function usePublishPost(): UseMutationResult<Post, Error, Input<"createPost">> {
  const runtime = useRuntime();
  const { api, queryClient } = runtime;
  const me = useMe();
  return useMutation({
    async mutationFn(draft) {
      const post = await api.createPost(draft);
      // An earlier try got through unheard, and the draft has changed since.
      const canCatchUp = post.state === "visible" && post.space?.id === draft.spaceId;
      return post.text !== draft.text && canCatchUp
        ? api.editPost({ id: post.id, text: draft.text })
        : post;
    },
    onSuccess(post) {
      entities.post.store(queryClient, [post]);
      const top = queryClient.getQueryData<IdPages>(keys.feed)?.pages[0];
      jumpToFeedTop(runtime, {
        items: [...new Set([post.id, ...(top?.items ?? [])])],
        nextCursor: top?.nextCursor ?? null,
      });
      refresh(queryClient, keys.posts(), entities.profile.key(me.id));
    },
  });
}

export function useEditPost(): UseMutationResult<Post, Error, Input<"editPost">> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (edit) => api.editPost(edit),
    onSuccess: (post) => entities.post.store(queryClient, [post]),
  });
}

export function useDeletePost(): (post: Post) => Promise<void> {
  const { api, queryClient, drafts } = useRuntime();
  const me = useMe();
  return async ({ id }) => {
    await api.deletePost({ id });
    drafts.clear(getEditDraftName(id));
    entities.post.patch(queryClient, id, () => ({
      state: "deleted",
      text: null,
      author: null,
      space: null,
    }));
    refresh(queryClient, keys.posts(), entities.profile.key(me.id));
  };
}
