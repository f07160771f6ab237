import { useLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect } from "react";
import { paths } from "../lib/paths";

const POST_LINK = /\/post\/([\w-]+)(?![\w/-])(?:\?comment=([\w-]+))?/;

// Outside React, because signing in mounts every screen anew.
let link: { url: string; held: boolean } | null = null;

function noteLink(url: string | null, isWayOpen: boolean): void {
  if (url && url !== link?.url && POST_LINK.test(url)) link = { url, held: !isWayOpen };
  if (!isWayOpen || !link?.held) return;

  link.held = false;
  const [, postId = "", commentId] = POST_LINK.exec(link.url) ?? [];
  // Not a push: the router opens the post itself if only the account was still loading.
  router.navigate(paths.post(postId, commentId));
}

/** A link to a post that comes while the way is barred is opened once sign-in and oath are done. */
export function useHeldLink(isWayOpen: boolean): void {
  const url = useLinkingURL();
  useEffect(() => noteLink(url, isWayOpen), [url, isWayOpen]);
}
