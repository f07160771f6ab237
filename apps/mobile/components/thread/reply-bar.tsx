import { textRules, type Comment } from "@isego/contract";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, TextInput, View } from "react-native";
import { z } from "zod";
import { useDraftForm } from "../../hooks/data/use-draft-form";
import { useAddComment } from "../../hooks/threads/use-write-comment";
import { useWriting, writingSchema } from "../../hooks/use-writing";
import { nameOf } from "../../lib/describe";
import { isRefusal } from "../../lib/explain";
import { Counter } from "../form/counter";
import { FieldError } from "../form/field-error";
import { SuspensionNotice } from "../jury/suspension-notice";
import { IconButton } from "../ui/icon-button";
import { Notice } from "../ui/notice";
import { MentionPicker } from "../writing/mention-picker";
import { StyledInput } from "../writing/styled-input";

const schema = z.object({
  writing: writingSchema(textRules.comment),
  target: z.object({ id: z.string(), name: z.string() }).nullable(),
});

export const commentDraftName = (postId: string): string => `comment/${postId}`;

export interface ReplyBarHandle {
  replyTo(comment: Comment): void;
}

interface Props {
  ref: Ref<ReplyBarHandle>;
  postId: string;
  isPostLive: boolean;
  onSent(comment: Comment): void;
}

export function ReplyBar({ ref, postId, isPostLive, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const add = useAddComment();
  const input = useRef<TextInput>(null);

  const draft = useDraftForm({
    name: commentDraftName(postId),
    schema,
    blank: { writing: { text: "", mentions: [] }, target: null },
    isWorthKeeping: ({ writing }) => writing.text.trim() !== "",
  });
  const { control, setValue } = draft.form;
  const [current, target] = useWatch({ control, name: ["writing", "target"] });
  const writing = useWriting(
    current,
    (next) => setValue("writing", next),
    textRules.comment,
    input,
  );

  useImperativeHandle(ref, () => ({
    replyTo({ id, author }) {
      setValue("target", { id, name: nameOf(author) });
      input.current?.focus();
    },
  }));

  const send = draft.submit(
    (values, idempotencyKey) =>
      add.mutateAsync({
        id: postId,
        text: values.writing.text,
        parentId: values.target?.id,
        idempotencyKey,
      }),
    (comment) => {
      Keyboard.dismiss();
      onSent(comment);
    },
    (comment, values) => comment.text === values.writing.text,
  );

  const isTargetRemoved =
    isPostLive &&
    isRefusal(add.error, "not_found") &&
    target !== null &&
    target.id === add.variables?.parentId;

  return (
    <>
      {writing.picker && <MentionPicker {...writing.picker} postId={postId} />}
      <SuspensionNotice />
      {isTargetRemoved && <FieldError message={t("thread.targetRemoved")} />}
      {target && (
        <View className="-my-2">
          <Notice
            pinned
            icon="subdirectory-arrow-right"
            tone="ink-soft"
            message={t("thread.replyingTo", { name: target.name })}
          >
            <IconButton
              icon="close"
              look="bare"
              label={t("thread.cancelReply")}
              onPress={() => setValue("target", null)}
            />
          </Notice>
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 rounded-[22px] bg-raised px-4 py-2.5">
          <StyledInput
            {...writing.input}
            ref={input}
            readOnly={add.isPending}
            label={t("thread.add")}
            placeholder={t("thread.add")}
            size="body"
            className="max-h-32"
          />
        </View>
        <IconButton
          icon="send"
          look="primary"
          label={t("thread.send")}
          busy={add.isPending}
          disabled={writing.fault !== null}
          onPress={send}
        />
      </View>
      {writing.length > 0 && (
        <View className="-mb-1 flex-row gap-3">
          <FieldError
            message={writing.problem ?? (draft.status === "failed" ? t("draft.failed") : null)}
          />
          <Counter length={writing.length} max={textRules.comment.max} />
        </View>
      )}
    </>
  );
}
