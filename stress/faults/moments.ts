import { setTimeout as pause } from "node:timers/promises";
import { juryRules } from "@isego/contract";
import { underLoad } from "../load/load";
import { deleteMember, openCase, passTime, rushLimit, tryCase } from "../load/scenes";
import type { Town } from "../load/town";

interface Moment {
  /** What a process sends to PostgreSQL at that moment. */
  sign: RegExp;
  /** It comes many times a second, so some may pass before the fault strikes. */
  common: boolean;
  /** Makes the moment likely to come, and resolves once its work is done by either process. */
  bringAbout(town: Town): Promise<void>;
}

export const moments = {
  "at a commit": {
    sign: /commit\0/,
    common: true,
    bringAbout: (town) => underLoad(town, rushLimit(town)),
  },
  "in mid-write": {
    sign: /(insert into|update|delete from) "(follows|members|posts|comments|reports|spaces)"/,
    common: true,
    bringAbout: (town) => underLoad(town, rushLimit(town)),
  },
  "in mid-draw": {
    sign: /insert into "jury_seats"/,
    common: false,
    bringAbout: (town) => underLoad(town, openCase(town)),
  },
  "in mid-verdict": {
    sign: /update "cases" set .*decided/s,
    common: false,
    async bringAbout(town) {
      await underLoad(town, tryCase(town));
      await passTime(town, juryRules.deliberationHours);
    },
  },
  "in mid-deletion": {
    sign: /delete from "accounts"/,
    common: false,
    bringAbout: (town) => underLoad(town, deleteMember(town)),
  },
  "in mid-push": {
    sign: /delete from "pushes"/,
    common: false,
    bringAbout: (town) => underLoad(town, pause(500)),
  },
} satisfies Record<string, Moment>;
