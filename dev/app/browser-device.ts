import type { Device, PushPermission } from "@isego/mobile/device/device";
import { showToast } from "@isego/mobile/stores/overlay-store";
import { TextInput } from "react-native";
import { browserKeys } from "../stand-ins/browser-keys";
import { BrowserRichTextInput } from "./browser-rich-text-input";
import { SignInFrame } from "./sign-in-frame";

const permission = async (): Promise<PushPermission> =>
  localStorage.getItem(browserKeys.pushToken) ? "granted" : "undetermined";

/** Stand-ins for what only a phone has. */
export const browserDevice: Omit<Device, "apiUrl" | "billing"> = {
  SignInView: SignInFrame,
  RichTextInput: BrowserRichTextInput,
  // `BottomSheetTextInput` throws on blur in a browser.
  SheetTextInput: TextInput,

  vault: {
    read: async () => localStorage.getItem(browserKeys.vault),
    write: async (secret) => localStorage.setItem(browserKeys.vault, secret),
    erase: async () => localStorage.removeItem(browserKeys.vault),
  },

  push: {
    permission,
    ask() {
      localStorage.setItem(browserKeys.pushToken, `ExpoPushToken[${crypto.randomUUID()}]`);
      return permission();
    },
    token: async () => localStorage.getItem(browserKeys.pushToken) ?? "",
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
