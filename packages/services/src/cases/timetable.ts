import { juryRules } from "@isego/contract";
import { addHours } from "date-fns/addHours";

const hoursOn =
  (hours: number) =>
  (from: Date): Date =>
    addHours(from, hours);
const daysOn = (days: number): ((from: Date) => Date) => hoursOn(days * 24);

/** When each of the rules' periods ends, given when it starts. */
export const endOf = {
  report: daysOn(juryRules.reportDays),
  redrawWait: hoursOn(juryRules.redrawHours),
  drawing: daysOn(juryRules.drawingDays),
  deliberation: hoursOn(juryRules.deliberationHours),
  suspension: daysOn(juryRules.suspensionDays),
};

/** Whoever was drawn after this is still resting at the given time. */
export const startOfRest = daysOn(-juryRules.restDays);

/** If downtime has used up half of the extension, it runs from now, so substitutes can still vote. */
export function extendDeadline(deadline: Date, now: Date): Date {
  const hours = juryRules.extensionHours;
  return addHours(now < addHours(deadline, hours / 2) ? deadline : now, hours);
}
