import type { PushSettings } from "@isego/contract";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import type { PushPermission } from "../../device/device";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";
import { useOnline } from "../use-online";
import { useOpenNotification } from "./use-notifications";

interface PushConsent {
  permission: PushPermission | undefined;
  /** The system's prompt or, once that has been refused, the system's settings. */
  request(): void;
}

export function usePushConsent(): PushConsent {
  const { device, queryClient } = useRuntime();
  const { data: permission } = useQuery({
    queryKey: keys.pushPermission,
    queryFn: () => device.push.permission(),
    networkMode: "always",
    staleTime: 0,
  });
  const { mutate } = useMutation({
    async mutationFn() {
      if (permission === "denied") await device.push.openSystemSettings();
      else queryClient.setQueryData(keys.pushPermission, await device.push.ask());
    },
  });
  return { permission, request: () => mutate() };
}

/** Tells the server where to push, and opens what a tapped push is about. */
export function usePushDelivery(): void {
  const { api, device, queryClient } = useRuntime();
  const { permission } = usePushConsent();
  const online = useOnline();
  const open = useOpenNotification();

  useEffect(() => {
    if (permission !== "granted" || !online) return;
    device.push
      .token()
      .then((token) => api.setPushToken({ token }))
      // The app works without pushes, and tries again at the next start or reconnection.
      .catch(() => undefined);
  }, [api, device, permission, online]);

  useEffect(
    () =>
      device.push.listen({
        tap: (id) => void api.getNotification({ id }).then(open, () => goTo(paths.notifications)),
        arrival: () => refresh(queryClient, keys.badges),
      }),
    [api, device, queryClient, open],
  );
}

export function usePushSettings(): UseQueryResult<PushSettings> {
  const { api } = useRuntime();
  return useQuery({ queryKey: keys.pushSettings, queryFn: () => api.getPushSettings() });
}

export function useUpdatePushSettings(): UseMutationResult<
  PushSettings,
  Error,
  Partial<PushSettings>
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    // One at a time, so that the last answer holds every change.
    scope: { id: "push settings" },
    mutationFn: (changes) => api.updatePushSettings(changes),
    onSuccess: (settings) => queryClient.setQueryData(keys.pushSettings, settings),
  });
}
