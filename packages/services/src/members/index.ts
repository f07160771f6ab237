export { follow, unfollow } from "./follow";
export { listBlocked, listFollowers, listFollowing, listMuted } from "./list-members";
export { getProfile } from "./profiles";
export { block, mute, unblock, unmute } from "./silence";
