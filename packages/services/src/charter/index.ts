export { currentCharter, getCharter } from "./current-charter";
export { publishFirstCharter } from "./publish-charter";
export { readCharter } from "./read-charter";
export { swearOath } from "./swear-oath";
