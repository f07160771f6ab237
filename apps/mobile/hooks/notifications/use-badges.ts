import type { Badges } from "@isego/contract";
import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { dropContent, refresh } from "../../runtime/refresh";

// Summons must show whether or not pushes are allowed.
const POLL_MS = 30_000;

const none: Badges = { notifications: 0, summons: 0 };

export function useBadges(): Badges {
  const { api, queryClient } = useRuntime();
  const { data } = useQuery({
    queryKey: keys.badges,
    async queryFn() {
      const badges = await api.getBadges();
      const before = queryClient.getQueryData<Badges>(keys.badges) ?? badges;
      // At once, since what is refreshed below may ask for the badges again.
      queryClient.setQueryData(keys.badges, badges);
      if (badges.summons > before.summons) dropContent(queryClient);
      if (badges.notifications > before.notifications)
        refresh(queryClient, keys.notifications(), keys.cases(), keys.me);
      return badges;
    },
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
  return data ?? none;
}
