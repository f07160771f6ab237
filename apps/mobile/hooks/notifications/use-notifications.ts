import type { Notification } from "@isego/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useCallback } from "react";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";

function subjectOf({ actor, postId, commentId, case: juryCase, proposal }: Notification): string {
  if (juryCase)
    return juryCase.role === "reporter" ? paths.jury("reports") : paths.case(juryCase.id);
  if (proposal) return paths.proposal(proposal.id);
  if (postId) return paths.post(postId, commentId);
  return actor ? paths.member(actor.id) : paths.notifications;
}

/** Goes to what a notification is about, and marks it as read. */
export function useOpenNotification(): (notification: Notification) => void {
  const { api, queryClient } = useRuntime();
  return useCallback(
    (notification) => {
      const subject = subjectOf(notification);
      // A tab lies under the open screens: go down to it rather than stack a second set of tabs.
      if (notification.case?.role === "reporter") router.dismissTo(subject);
      else goTo(subject);

      if (notification.readAt) return;
      api.markRead({ id: notification.id }).then(
        () => refresh(queryClient, keys.notifications(), keys.badges),
        // It stays unread, which the member can see.
        () => undefined,
      );
    },
    [api, queryClient],
  );
}

/** Takes the newest notification that the member has been shown. */
export function useMarkAllRead(): UseMutationResult<void, Error, Notification> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ id }) => api.markRead({ id, andOlder: true }),
    onSuccess: () => refresh(queryClient, keys.notifications(), keys.badges),
  });
}
