import type { Post, ReactionKind } from "@isego/contract";
import { t } from "i18next";
import { entities } from "../../runtime/entities";
import { keys } from "../../runtime/keys";
import { lists } from "../../runtime/lists";
import { refresh } from "../../runtime/refresh";
import { showToast } from "../../stores/overlay-store";
import { choiceHook } from "../data/use-choice";

const useSetReaction = choiceHook<Post, ReactionKind | null>({
  kind: entities.post,
  current: (post) => post.myReaction,
  changes(post, myReaction) {
    const reactions = { ...post.reactions };
    if (post.myReaction) reactions[post.myReaction] -= 1;
    if (myReaction) reactions[myReaction] += 1;
    return { reactions, myReaction };
  },
  send: (api, id, kind) => api.setReaction({ id, kind }),
});

/** Tapping the reaction that is set clears it. */
export function useToggleReaction(): (post: Post, kind: ReactionKind) => void {
  const setReaction = useSetReaction();
  return (post, kind) => setReaction(post, post.myReaction === kind ? null : kind);
}

export const useSetSaved = choiceHook<Post, boolean>({
  kind: entities.post,
  current: (post) => post.saved,
  changes: (_post, saved) => ({ saved }),
  send: (api, id, saved) => (saved ? api.savePost({ id }) : api.unsavePost({ id })),
  onStored({ queryClient }, _post, saved) {
    refresh(queryClient, lists.saved.key);
    showToast(t(saved ? "post.saved" : "post.unsaved"));
  },
});

export const useSetConversationMuted = choiceHook<Post, boolean>({
  kind: entities.post,
  current: (post) => post.conversationMuted,
  changes: (_post, conversationMuted) => ({ conversationMuted }),
  send: (api, id, muted) => (muted ? api.muteConversation({ id }) : api.unmuteConversation({ id })),
  onStored({ queryClient }, _post, muted) {
    refresh(queryClient, keys.notifications(), keys.badges);
    showToast(t(muted ? "post.conversationMuted" : "post.conversationUnmuted"));
  },
});
