import { explain, isRefusal } from "../lib/explain";
import { goTo } from "../lib/navigation";
import { paths } from "../lib/paths";
import { closeSheet, showToast } from "../stores/overlay-store";

/** What the member sees when something that they did is refused or fails. */
export function reportFailure(error: unknown): void {
  if (isRefusal(error, "citizen_required")) {
    closeSheet();
    goTo(paths.upgrade);
  } else {
    showToast(explain(error), "error");
  }
}
