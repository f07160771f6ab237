import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { paths } from "./paths";

// The address that was opened last, until the member leaves it.
let opened: string | null = null;

/** Opens a screen over this one. A double tap opens it once. */
export function goTo(path: string): void {
  if (path === opened) return;
  opened = path;
  router.push(path);
}

function arriveAt(pathname: string): void {
  if (opened?.split("?")[0] !== pathname) opened = null;
}

/** For the root: tells `goTo` when its screen is left, by whatever way. */
export function useArrivals(): void {
  const pathname = usePathname();
  useEffect(() => arriveAt(pathname), [pathname]);
}

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(paths.feed);
}
