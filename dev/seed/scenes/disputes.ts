import assert from "node:assert/strict";
import type { Verdict } from "@isego/contract";
import {
  advanceCases,
  castVerdict,
  giveStatement,
  listJuryCases,
  listMyCases,
} from "@isego/services/cases";
import { createReport } from "@isego/services/reports";
import { differenceInHours } from "date-fns/differenceInHours";
import { callAs, type Scene, type Stage } from "../stage";
import type { Dispute } from "../town/disputes";
import { handles } from "../town/people";

async function deliberate(stage: Stage, id: string, verdicts: Verdict[]): Promise<void> {
  const uncast = [...verdicts];
  for (const handle of handles.filter((juror) => juror !== "teo")) {
    const call = callAs(stage, handle);
    const [summons] = (await listJuryCases(call, { limit: 1 })).items;
    const verdict = summons?.id === id && uncast.pop();
    if (verdict) await castVerdict(call, { id, verdict });
  }
}

export function disputeScene({
  about,
  ago,
  articleCode,
  reports,
  statement,
  verdicts,
}: Dispute): Scene {
  return {
    ago,
    async play(stage) {
      const item = stage.labelled.get(about);
      assert(item, `Nothing labelled ${about} has been written yet`);
      for (const [by, note] of reports) {
        await createReport(callAs(stage, by), {
          targetType: item.type,
          targetId: item.id,
          articleCode,
          note,
        });
      }
      if (!verdicts) return [];

      const author = callAs(stage, item.by);
      const [opened] = (await listMyCases(author, { limit: 1 })).items;
      assert(opened?.deadline, `No jury was drawn for ${about}`);
      if (statement) await giveStatement(author, { id: opened.id, text: statement });
      await deliberate(stage, opened.id, verdicts);
      const hoursLeft = differenceInHours(opened.deadline, stage.clock.now());
      return hoursLeft < ago ? [{ ago: ago - hoursLeft, play: advanceCases.runDue }] : [];
    },
  };
}
