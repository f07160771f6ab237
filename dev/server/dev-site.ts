import type { Site } from "@isego/api";

/** A server with no proxy in front, run by nobody in particular. */
export function devSite(publicUrl: string): Site {
  const operator = { name: "The Isego demo town", email: "town-hall@example.org" };
  return { publicUrl, trustedProxies: 0, operator };
}
