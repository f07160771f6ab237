export { getMe } from "./get-me";
export { updateMe } from "./update-me";
