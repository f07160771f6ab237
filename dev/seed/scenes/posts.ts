import { reactionKinds } from "@isego/contract";
import { createComment } from "@isego/services/comments";
import { createPost, editPost, savePost, setReaction } from "@isego/services/posts";
import { shareOut, shuffled } from "../crowd";
import { callAs, withMentions, type Scene, type Stage } from "../stage";
import { handles } from "../town/people";
import { minutes, type TownComment, type TownPost } from "../town/shapes";

interface Opening {
  postId: string;
  parentId?: string;
  ago: number;
}

/** A little after `ago`, and never as late as the present. */
const soonAfter = (ago: number): number => ago - Math.min(minutes(19), ago / 3);

/** The first of these comments. Its replies and the next comment follow from it. */
function threadScenes([comment, ...later]: TownComment[], opening: Opening): Scene[] {
  if (!comment) return [];
  const { by, text, label, replies } = comment;
  const { postId, parentId } = opening;
  const ago = soonAfter(opening.ago);

  async function play(stage: Stage): Promise<Scene[]> {
    const written = { id: postId, parentId, text: withMentions(stage, text) };
    const { id } = await createComment(callAs(stage, by), written);
    if (label) stage.labelled.set(label, { type: "comment", id, by });
    return [
      ...threadScenes(replies, { postId, parentId: id, ago }),
      ...threadScenes(later, { postId, parentId, ago: soonAfter(ago) }),
    ];
  }
  return [{ ago, play }];
}

async function receive(stage: Stage, post: TownPost, id: string): Promise<void> {
  if (post.firstDraft) {
    await editPost(callAs(stage, post.by), { id, text: withMentions(stage, post.text) });
  }
  if (post.savedBy) await savePost(callAs(stage, post.savedBy), { id });

  const readers = shuffled(handles, post.text).filter((handle) => handle !== post.by);
  await Promise.all(
    shareOut(readers, reactionKinds, post.reactions).map(([reader, kind]) =>
      setReaction(callAs(stage, reader), { id, kind }),
    ),
  );
}

export function postScene(post: TownPost, spaceId?: string): Scene {
  const { by, ago, label, thread = [] } = post;
  return {
    ago,
    async play(stage) {
      const text = withMentions(stage, post.firstDraft ?? post.text);
      const { id } = await createPost(callAs(stage, by), { text, spaceId });
      if (label) stage.labelled.set(label, { type: "post", id, by });
      return [
        { ago: soonAfter(ago), play: () => receive(stage, post, id) },
        ...threadScenes(thread, { postId: id, ago }),
      ];
    },
  };
}
