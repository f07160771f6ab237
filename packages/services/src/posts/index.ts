export { createPost } from "./create-post";
export { deletePost, erasePostsOf } from "./delete-post";
export { editPost } from "./edit-post";
export { getPost } from "./get-post";
export { listRevisions } from "./list-revisions";
export { muteConversation, unmuteConversation } from "./mute-conversation";
export { setReaction, uncountReactionsOf } from "./reactions";
export { savePost, unsavePost } from "./save-post";
