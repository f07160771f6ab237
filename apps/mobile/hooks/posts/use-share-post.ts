import { sharedPostPath } from "@isego/contract";
import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/runtime-provider";

export function useSharePost(): (postId: string) => void {
  const { device } = useRuntime();
  return useMutation({
    mutationFn: (id: string) => device.sharing.shareLink(device.apiUrl + sharedPostPath(id)),
  }).mutate;
}
