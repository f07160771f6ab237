import type { AxiosAdapter } from "axios";
import type { ComponentType, RefAttributes } from "react";
import type { TextInput, TextInputProps } from "react-native";
import type { Billing } from "./billing";

/** Keeps one secret across restarts. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  erase(): Promise<void>;
}

export interface SignInViewProps {
  url: string;
  title: string;
  /** `sender` is the address of the page that posted `data`. Trust nothing before checking it. */
  onMessage(sender: string, data: string): void;
  onFailure(): void;
}

export type PushPermission = "granted" | "denied" | "undetermined";

export interface Push {
  permission(): Promise<PushPermission>;
  /** Shows the system's prompt. */
  ask(): Promise<PushPermission>;
  /** Where to send this phone's pushes. Needs the permission, and a network. */
  token(): Promise<string>;
  /** Hears of taps, also the one that started the app, and of arrivals. Returns how to stop. */
  listen(on: { tap(notificationId: string): void; arrival(): void }): () => void;
  openSystemSettings(): Promise<void>;
}

export interface Sharing {
  shareLink(url: string): Promise<void>;
  shareJson(fileName: string, json: string): Promise<void>;
}

export interface Device {
  /** The server's origin. */
  apiUrl: string;
  /** Carries API calls. Without one, axios uses the network. */
  httpAdapter?: AxiosAdapter;
  vault: Vault;
  SignInView: ComponentType<SignInViewProps>;
  /** A multiline input that grows with its content, which it takes as styled `children`. */
  RichTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
  /** An input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  billing: Billing;
  push: Push;
  sharing: Sharing;
}
