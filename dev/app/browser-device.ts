import type { Device, PushPermission } from "@isego/mobile/device/device";
import { showToast } from "@isego/mobile/stores/overlay-store";
import { SignInFrame } from "./sign-in-frame";

const VAULT_KEY = "dev/vault";
const PUSH_TOKEN_KEY = "dev/push-token";

const permission = async (): Promise<PushPermission> =>
  localStorage.getItem(PUSH_TOKEN_KEY) ? "granted" : "undetermined";

/** Stand-ins for what only a phone has. */
export const browserDevice: Omit<Device, "apiUrl" | "billing"> = {
  SignInView: SignInFrame,

  vault: {
    read: async () => localStorage.getItem(VAULT_KEY),
    write: async (secret) => localStorage.setItem(VAULT_KEY, secret),
    erase: async () => localStorage.removeItem(VAULT_KEY),
  },

  push: {
    permission,
    ask() {
      localStorage.setItem(PUSH_TOKEN_KEY, `ExpoPushToken[${crypto.randomUUID()}]`);
      return permission();
    },
    token: async () => localStorage.getItem(PUSH_TOKEN_KEY) ?? "",
    // To tap a push, dispatch `new CustomEvent("pushtap", { detail: notificationId })` on the window.
    listen({ tap }) {
      const onTap = (event: Event): void => tap((event as CustomEvent<string>).detail);
      window.addEventListener("pushtap", onTap);
      return () => window.removeEventListener("pushtap", onTap);
    },
    openSystemSettings: async () => undefined,
  },

  sharing: {
    async shareLink(url) {
      await navigator.clipboard.writeText(url);
      showToast("Link copied");
    },
    async shareJson(fileName, json) {
      const href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
      Object.assign(document.createElement("a"), { href, download: fileName }).click();
    },
  },
};
