import type { Author, Profile } from "@isego/contract";
import { t } from "i18next";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { reshapeFeed } from "../../runtime/feed-cache";
import { refresh, refreshContent } from "../../runtime/refresh";
import { showToast } from "../../stores/overlay-store";
import { useMe } from "../account/use-me";
import { choiceHook } from "../data/use-choice";

export const useSetFollowing = choiceHook<Profile, boolean>({
  kind: entities.profile,
  current: (profile) => profile.following,
  changes: (profile, following) => ({
    following,
    followerCount: profile.followerCount + (following ? 1 : -1),
  }),
  send: (api, id, following) => (following ? api.follow({ id }) : api.unfollow({ id })),
  onStored(runtime) {
    reshapeFeed(runtime);
    refresh(runtime.queryClient, entities.profile.key(runtime.memberId ?? ""));
  },
});

export type SilenceAction = "mute" | "unmute" | "block" | "unblock";

const profileChangesByAction: Record<SilenceAction, Partial<Profile>> = {
  mute: { muted: true },
  unmute: { muted: false },
  block: { blocked: true, following: false, followsYou: false },
  unblock: { blocked: false },
};

export function useSilence(): (action: SilenceAction, member: Author) => Promise<void> {
  const runtime = useRuntime();
  const { api, queryClient } = runtime;
  const me = useMe();
  return async (action, { id, displayName }) => {
    await api[action]({ id });
    entities.profile.patch(queryClient, id, () => profileChangesByAction[action]);
    // A block also changes the follow counts of both profiles.
    refresh(queryClient, entities.profile.key(id), entities.profile.key(me.id));
    refreshContent(queryClient);
    reshapeFeed(runtime);
    showToast(t(`silence.done.${action}`, { name: displayName }));
  };
}
