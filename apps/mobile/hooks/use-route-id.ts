import { useLocalSearchParams } from "expo-router";

/** The `[id]` in this screen's address. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id.toLowerCase();
}
