import { juryRules } from "@isego/contract";
import { times } from "@isego/dev/testing/times";
import { addCitizen, signUpCitizen } from "../load/arriving";
import { underLoad } from "../load/load";
import { unlessRefused } from "../load/retrying-client";
import { passTime, tryCase } from "../load/scenes";
import type { Town } from "../load/town";
import { POOL_SIZE } from "../rig/rig";
import type { Server } from "../rig/server";
import { until } from "../rig/until";
import { harms, untilReadyGives } from "./harms";
import { moments } from "./moments";

type HarmName = keyof typeof harms;

export interface Fault {
  name: string;
  /** Resolves once the fault is over and both processes are ready. */
  strike(town: Town): Promise<unknown>;
}

async function suffer(
  { figures }: Town,
  server: Server,
  harm: HarmName,
  interrupted?: Promise<unknown>,
): Promise<void> {
  await harms[harm](server, interrupted);
  const ended = performance.now();
  server.relay.mend();
  if (harm === "kill") await server.start();
  await untilReadyGives(server, 204);
  figures.recoveries.note(harm, ended);
}

/** Gives the process that sends `sign` for the nth time. It never hears PostgreSQL's answer. */
function catchSending(servers: Server[], sign: RegExp, nth: number): Promise<Server> {
  let seen = 0;
  return new Promise((resolve) => {
    for (const server of servers) {
      server.relay.onSent = (bytes) => {
        if (seen === nth || !sign.test(bytes) || (seen += 1) < nth) return;
        server.relay.silence();
        resolve(server);
      };
    }
  });
}

export function harmOne(harm: HarmName, moment: keyof typeof moments): Fault {
  const { sign, common, bringAbout } = moments[moment];
  return {
    name: `${harm} one process ${moment}`,
    strike(town) {
      let caught = false;
      const victim = catchSending(town.rig.servers, sign, common ? 1 + town.random.below(20) : 1);
      const work = until(`a process ${moment}`, () => bringAbout(town).then(() => caught));
      const harmed = victim.then((server) => {
        caught = true;
        return suffer(town, server, harm, work);
      });
      return Promise.all([harmed, work.then(() => underLoad(town, harmed))]);
    },
  };
}

export function harmBoth(harm: HarmName): Fault {
  return {
    name: `${harm} both processes`,
    strike(town) {
      const { servers } = town.rig;
      const harmed = catchSending(servers, moments["at a commit"].sign, 20).then(() =>
        Promise.all(servers.map((server) => suffer(town, server, harm))),
      );
      return underLoad(town, harmed);
    },
  };
}

/** A verdict must fall, and the load go on, while more calls hang than there are connections. */
export const stallOutside: Fault = {
  name: "stall mail, push and the store",
  async strike(town) {
    const { outside, servers } = town.rig;
    const crowd = POOL_SIZE * servers.length + 1;
    const allHang = (): boolean =>
      outside.countStalled("mail") >= crowd &&
      outside.countStalled("store") >= crowd &&
      outside.countStalled("push") > 0;

    await underLoad(town, tryCase(town));
    outside.stall();
    await passTime(town, juryRules.deliberationHours);
    const arrivals = [signUpCitizen, addCitizen].map((arrive) =>
      times(crowd, () => arrive(town).catch(unlessRefused)),
    );
    const stall = until("calls to hang on each outside service", allHang).then(outside.resume);
    await underLoad(town, Promise.all([...arrivals, stall]));
  },
};
