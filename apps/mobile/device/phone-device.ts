import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { TextInput } from "react-native";
import type { Device } from "./device";
import { expoPush } from "./expo-push";
import { secureVault } from "./secure-vault";
import { SignInWebView } from "./sign-in-web-view";
import { systemSharing } from "./system-sharing";

/** What a phone offers by itself. The server and the store are the entry point's choice. */
export const phoneDevice: Omit<Device, "apiUrl" | "billing"> = {
  vault: secureVault,
  SignInView: SignInWebView,
  RichTextInput: TextInput,
  SheetTextInput: cssInterop(BottomSheetTextInput, { className: "style" }),
  push: expoPush,
  sharing: systemSharing,
};
