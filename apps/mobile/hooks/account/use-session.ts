import { signedInMessage } from "@isego/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { isSameOrigin } from "../../lib/same-origin";
import { useRuntime } from "../../providers/runtime-provider";

/** Takes a message from the hosted sign-in, and only one that our own server's page sent. */
export function useSignIn(): UseMutationResult<void, Error, { sender: string; data: string }> {
  const { device, startSession } = useRuntime();
  return useMutation({
    async mutationFn({ sender, data }) {
      if (isSameOrigin(sender, device.apiUrl))
        await startSession(signedInMessage.parse(JSON.parse(data)).token);
    },
  });
}

/** Works offline too: the phone forgets the token, and the server lets it expire. */
export function useSignOut(): () => Promise<void> {
  const { api, drafts, endSession } = useRuntime();
  return async () => {
    api.signOut().catch(() => undefined);
    await drafts.discardAll();
    await endSession();
  };
}
