import type { ReactNode } from "react";
import { create } from "zustand";
import { haptics } from "../lib/haptics";

interface Toast {
  message: string;
  tone: "success" | "error";
}

interface Sheet {
  /** Tells one opening from the next. */
  id: number;
  content: ReactNode;
  closing: boolean;
}

/** What floats above the screens: at most one toast and one sheet. */
export const useOverlays = create<{ toast: Toast | null; sheet: Sheet | null }>(() => ({
  toast: null,
  sheet: null,
}));

/** Shows the result of a user action, with the haptic feedback for `tone`. */
export function showToast(message: string, tone: Toast["tone"] = "success"): void {
  haptics[tone]();
  showToastWithoutHaptics(message, tone);
}

/** For events that can occur without user input, when a vibration would be unexpected. */
export function showToastWithoutHaptics(message: string, tone: Toast["tone"]): void {
  useOverlays.setState({ toast: { message, tone } });
}

export function hideErrorToast(): void {
  if (useOverlays.getState().toast?.tone === "error") useOverlays.setState({ toast: null });
}

/** Takes the place of the sheet that is open, if any. */
export function openSheet(content: ReactNode): void {
  useOverlays.setState(({ sheet }) => ({
    sheet: { id: (sheet?.id ?? 0) + 1, content, closing: false },
  }));
}

export function closeSheet(): void {
  useOverlays.setState(({ sheet }) => ({ sheet: sheet && { ...sheet, closing: true } }));
}
