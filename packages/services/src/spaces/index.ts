export { createSpace } from "./create-space";
export { editSpace } from "./edit-space";
export { getSpace } from "./get-space";
export { endMemberships, joinSpace, leaveSpace } from "./join-space";
export { listMySpaces, listSpaceMembers, listSpaces } from "./list-spaces";
