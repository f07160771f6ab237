export { cancelDeletion } from "./cancel-deletion";
export { requestDeletion } from "./request-deletion";
