import { useClock } from "../stores/clock-store";

/** The server's time, in milliseconds, moving on twice a minute. */
export function useNow(): number {
  return useClock(({ phoneNow, offsetMs }) => phoneNow + offsetMs);
}
