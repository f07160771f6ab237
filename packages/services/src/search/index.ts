export { getSuggestions } from "./get-suggestions";
export { searchMembers, searchPosts, searchSpaces } from "./search";
export { searchMentions } from "./search-mentions";
export { searchTermsOf } from "./terms";
