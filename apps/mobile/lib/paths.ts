/** The app's addresses, in one place. */
export const paths = {
  feed: "/",
  signIn: (page: "signUp" | "signIn") => `/sign-in?page=${page}`,
  jury: (list: "summons" | "reports" | "cases") => `/jury?list=${list}`,
  notifications: "/notifications",
  compose: (spaceId?: string) => (spaceId ? `/compose?spaceId=${spaceId}` : "/compose"),
  post: (id: string, commentId?: string | null) =>
    commentId ? `/post/${id}?comment=${commentId}` : `/post/${id}`,
  postPage: (id: string, page: "edit" | "history") => `/post/${id}/${page}`,
  member: (id: string) => `/member/${id}`,
  memberPage: (id: string, page: "followers" | "following" | "report") => `/member/${id}/${page}`,
  editProfile: "/edit-profile",
  silenced: (list: "muted" | "blocked") => `/${list}`,
  space: (id: string) => `/space/${id}`,
  spacePage: (id: string, page: "edit" | "propose") => `/space/${id}/${page}`,
  newSpace: "/new-space",
  proposal: (id: string) => `/proposal/${id}`,
  case: (id: string) => `/case/${id}`,
  upgrade: "/upgrade",
  settings: "/settings",
  charter: "/charter",
  deleteAccount: "/delete-account",
};
