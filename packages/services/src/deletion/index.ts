export { cancelDeletion } from "./cancel-deletion";
export { completeDeletions } from "./complete-deletions";
export { requestDeletion } from "./request-deletion";
