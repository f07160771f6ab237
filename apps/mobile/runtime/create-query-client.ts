import { MutationCache, QueryClient } from "@tanstack/react-query";
import { NoAnswer } from "../lib/connection";
import { isRefusal } from "../lib/explain";
import { hideErrorToast } from "../stores/overlay-store";
import { keys } from "./keys";
import { reportFailure } from "./report-failure";

/** A timeout has already kept the member waiting, and a refusal would only come again. */
function isWorthRetrying(error: Error): boolean {
  return error instanceof NoAnswer ? error.reason === "offline" : isRefusal(error, "unavailable");
}

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    mutationCache: new MutationCache({ onMutate: hideErrorToast, onError: reportFailure }),
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        retry: (failures, error) => failures < 1 && isWorthRetrying(error),
      },
      // By default a mutation made offline waits, and is sent later. Ours fail at once.
      mutations: { networkMode: "always" },
    },
  });
  // A list may hold the id of something that has long been off screen.
  client.setQueryDefaults(keys.entities(), { gcTime: Infinity });

  return client;
}
