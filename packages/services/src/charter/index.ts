export { CharterError } from "./charter-error";
export { currentCharter, getCharter } from "./current-charter";
export { publishCharter, publishFirstCharter } from "./publish-charter";
export { readCharter } from "./read-charter";
export { swearOath } from "./swear-oath";
