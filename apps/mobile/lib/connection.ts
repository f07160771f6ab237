import { routes } from "@isego/contract";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

/** The call got no answer. It may or may not have taken effect. */
export class NoAnswer extends Error {
  override readonly name = "NoAnswer";
  readonly reason: "offline" | "timeout";

  constructor(reason: NoAnswer["reason"]) {
    super(reason);
    this.reason = reason;
  }
}

export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new NoAnswer("offline");
}

/** Online means that our own server answers. Nobody else's is asked. */
export function watchConnection(apiUrl: string): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl + routes.checkReady.path,
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 30_000,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      // Until a probe comes back, the last known state stands.
      else if (typeof isInternetReachable === "boolean") setOnline(isInternetReachable);
    }),
  );
}

/** A failed call is a reason to probe now rather than in half a minute. */
export function doubtConnection(): void {
  void NetInfo.refresh();
}
