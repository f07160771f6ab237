import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

// The Date header counts whole seconds, and arrives a little late.
const TOLERANCE_MS = 5000;

/** The server's time. Ages and countdowns follow it, since a phone's clock may be days off. */
export const useClock = create(
  persist(() => ({ offsetMs: 0, phoneNow: Date.now() }), {
    name: "clock",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ offsetMs }) => ({ offsetMs }),
  }),
);

export function serverNow(): number {
  return Date.now() + useClock.getState().offsetMs;
}

export function tick(): void {
  useClock.setState({ phoneNow: Date.now() });
}

export function followServerDate(dateHeader: string): void {
  const drift = Date.parse(dateHeader) - serverNow();
  if (Math.abs(drift) > TOLERANCE_MS) {
    useClock.setState(({ offsetMs }) => ({ offsetMs: offsetMs + drift, phoneNow: Date.now() }));
  }
}
