export { createReport } from "./create-report";
export { listMyReports } from "./my-reports";
