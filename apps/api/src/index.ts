export { createApp } from "./http/create-app";
export { answerErrors } from "./http/answer-errors";
export { listen } from "./http/listen";
export { allJobs } from "./jobs/all-jobs";
export { createJobTimer, type JobTimer } from "./jobs/job-timer";
export { createLog } from "./log";
export { exitWith, OperatorError } from "./operator-error";
export { prepareDatabase } from "./prepare-database";
export type { Site } from "./site";
