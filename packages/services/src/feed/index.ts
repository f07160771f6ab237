export { listFeed } from "./list-feed";
export { listDiscover, listMemberPosts, listSavedPosts, listSpacePosts } from "./list-posts";
