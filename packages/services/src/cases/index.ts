export { advanceCases } from "./advance-cases";
export { listMyCases } from "./author-cases";
export { castVerdict } from "./cast-verdict";
export { eraseReportedCopies } from "./erase-reported-copies";
export { getCase } from "./get-case";
export { giveStatement } from "./give-statement";
export { listJuryCases } from "./juror-cases";
export { withdrawFromCases } from "./withdraw-from-cases";
