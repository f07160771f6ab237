export { createComment } from "./create-comment";
export { deleteComment, eraseCommentsOf } from "./delete-comment";
export { getComment } from "./get-comment";
export { listComments } from "./list-comments";
export { listMemberComments } from "./list-member-comments";
export { listReplies } from "./list-replies";
