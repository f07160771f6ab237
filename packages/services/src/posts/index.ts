export { createPost } from "./create-post";
export { deletePost } from "./delete-post";
export { editPost } from "./edit-post";
export { getPost } from "./get-post";
