import { z } from "zod";

const httpsUrl = z.url({ protocol: /^https$/ });

/** Over plain http, every call would show the session token to the network. */
export function releaseApiUrl(setting: string | undefined): string {
  const { data } = httpsUrl.safeParse(setting);
  if (!data) throw new Error("Set EXPO_PUBLIC_API_URL to the server's https address.");
  return new URL(data).origin;
}
