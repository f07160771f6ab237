import { router } from "expo-router";
import { paths } from "./paths";

const DOUBLE_TAP_MS = 600;

let last: { path: string; at: number } | null = null;

/** Opens a screen over this one. A double tap opens it once. */
export function goTo(path: string): void {
  if (last?.path === path && Math.abs(Date.now() - last.at) < DOUBLE_TAP_MS) return;
  last = { path, at: Date.now() };
  router.push(path);
}

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  last = null;
  if (router.canGoBack()) router.back();
  else router.replace(paths.feed);
}
