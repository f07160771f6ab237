import { textRules, type Post } from "@isego/contract";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { z } from "zod";
import { useMe } from "../../hooks/account/use-me";
import { useDraftForm } from "../../hooks/data/use-draft-form";
import { getEditDraftName } from "../../hooks/posts/use-write-post";
import { useOnline } from "../../hooks/use-online";
import { useWriting, writingSchema } from "../../hooks/use-writing";
import { Counter } from "../form/counter";
import { DiscardDraftButton } from "../form/discard-draft-button";
import { DraftNote } from "../form/draft-note";
import { FieldError } from "../form/field-error";
import { CloseButton, Screen } from "../layout/screen";
import { Avatar } from "../ui/avatar";
import { Button } from "../ui/button";
import { MentionPicker } from "./mention-picker";
import { SpaceChip } from "./space-chip";
import { StyledInput } from "./styled-input";

const schema = z.object({
  writing: writingSchema(textRules.post),
  space: z.object({ id: z.string(), name: z.string() }).nullable(),
});
type Composition = z.infer<typeof schema>;

function matchesComposition(post: Post, { writing, space }: Composition): boolean {
  return post.text === writing.text && post.space?.id === space?.id;
}

interface Props {
  /** The post to edit. Without one, a new post is written. */
  editing?: Post;
  /** The Space that the member came from. A waiting draft moves into it. */
  space?: Post["space"];
  busy: boolean;
  /** Rejects if it wasn't sent, and the draft then stays. */
  onSend(composition: Composition, idempotencyKey: string): Promise<Post>;
  onSent(): void;
}

export function Composer({ editing, space = null, busy, onSend, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const input = useRef<TextInput>(null);

  const original = { text: editing?.text ?? "", mentions: editing?.mentions ?? [] };
  const draft = useDraftForm({
    name: editing ? getEditDraftName(editing.id) : "post",
    schema,
    blank: { writing: original, space: editing?.space ?? space },
    isWorthKeeping: ({ writing }) => writing.text.trim() !== original.text,
  });
  const { control, setValue } = draft.form;
  const [startSpace] = useState(space);
  useEffect(() => {
    if (startSpace) setValue("space", startSpace);
  }, [startSpace, setValue]);
  const [current, chosenSpace] = useWatch({ control, name: ["writing", "space"] });
  const writing = useWriting(current, (next) => setValue("writing", next), textRules.post, input);

  return (
    <Screen
      title={t(editing ? "composer.editTitle" : "composer.title")}
      start={<CloseButton />}
      end={
        <Button
          compact
          label={t(editing ? "common.save" : "composer.post")}
          busy={busy}
          disabled={!online || writing.fault !== null || writing.text === original.text}
          onPress={draft.submit(onSend, onSent, matchesComposition)}
        />
      }
      footer={
        <>
          {writing.picker && <MentionPicker {...writing.picker} postId={editing?.id} />}
          <FieldError message={writing.problem} />
          <View className="flex-row items-center gap-3">
            <DraftNote status={draft.status} />
            <Counter length={writing.length} max={textRules.post.max} />
          </View>
        </>
      }
    >
      <View className="flex-1 gap-4 px-4">
        <View className="flex-row items-center gap-3">
          <Avatar member={me} />
          {!editing && (
            <SpaceChip space={chosenSpace} onChange={(next) => setValue("space", next)} />
          )}
          <View className="ms-auto">
            <DiscardDraftButton draft={draft} />
          </View>
        </View>
        <StyledInput
          {...writing.input}
          ref={input}
          autoFocus
          readOnly={busy}
          label={t("composer.label")}
          placeholder={t("composer.placeholder")}
          size="lead"
          className="flex-1"
        />
      </View>
    </Screen>
  );
}
