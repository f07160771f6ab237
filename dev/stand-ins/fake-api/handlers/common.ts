import type { Page, PageQuery } from "@isego/contract";
import type { Call } from "../call";
import { find, type Choice, type FakeState } from "../state";
import { commentView, isLive, pageOf, postView, profileView, spaceView } from "../views";

type Lister<Row, View> = <Input extends PageQuery>(
  belongs: (row: Row, call: Call, input: Input) => boolean,
) => (call: Call, input: Input) => Page<View>;

function lister<Row, View>(
  rowsOf: (state: FakeState) => Row[],
  view: (call: Call, row: Row) => View,
): Lister<Row, View> {
  return (belongs) => (call, input) => {
    const rows = rowsOf(call.state).filter((row) => belongs(row, call, input));
    return pageOf(
      rows.map((row) => view(call, row)),
      input,
    );
  };
}

export const membersWhere = lister(
  ({ members }) => members.filter(({ sworn }) => sworn),
  profileView,
);
export const postsWhere = lister(({ posts }) => posts.filter(isLive), postView);
export const commentsWhere = lister(({ comments }) => comments.filter(isLive), commentView);
export const spacesWhere = lister(({ spaces }) => spaces, spaceView);

/** Serves a `PUT` or `DELETE` that changes one of the caller's choices. */
export function choose(
  choice: Choice,
  change: "add" | "delete",
): (call: Call, input: { id: string }) => void {
  return ({ state, viewer }, { id }) => {
    if (change === "add") find([...state.members, ...state.posts, ...state.spaces], id);
    viewer[choice][change](id);
  };
}
