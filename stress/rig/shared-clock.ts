import { readFileSync, renameSync, writeFileSync } from "node:fs";
import type { Clock } from "@isego/services";
import { addHours } from "date-fns/addHours";

export interface SharedClock extends Clock {
  hoursAhead(): number;
  setHoursAhead(hours: number): void;
}

/** Its lead on the real time is kept in a file, so that all processes jump at the same instant. */
export function sharedClock(file: string): SharedClock {
  const hoursAhead = (): number => Number(readFileSync(file, "utf8"));
  return {
    hoursAhead,
    now: () => addHours(Date.now(), hoursAhead()),
    setHoursAhead(hours) {
      writeFileSync(`${file}.next`, String(hours));
      renameSync(`${file}.next`, file);
    },
  };
}
