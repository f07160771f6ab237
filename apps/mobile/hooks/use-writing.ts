import {
  checkText,
  memberText,
  mention,
  type Author,
  type CheckedText,
  type TextRule,
} from "@isego/contract";
import { useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native";
import { z } from "zod";
import { explainField } from "../lib/explain";
import { applyEdit, insertMention, openMentionAt } from "../lib/text/mention-editing";
import { segmentsOf, type Segment, type Writing } from "../lib/text/segments";

interface WritingField extends CheckedText {
  /** Why it can't be sent, unless that is only because nothing is written yet. */
  problem: string | null;
  /** For the input. */
  input: Pick<TextInputProps, "onChangeText" | "onSelectionChange"> & { segments: Segment[] };
  /** For the mention picker, while a name is being typed after an @. */
  picker: { query: string; onPick(member: Author): void } | null;
}

/** The writing of a post or a comment: its count, and its mentions as they are typed and picked. */
export function useWriting(
  writing: Writing,
  onChange: (writing: Writing) => void,
  rule: TextRule,
  input: RefObject<TextInput | null>,
): WritingField {
  const { t } = useTranslation();
  const [caret, setCaret] = useState(0);
  const segments = segmentsOf(writing, t("member.deleted"));
  const open = openMentionAt(segments, caret);
  const checked = checkText(writing.text, rule);

  return {
    ...checked,
    problem: checked.fault && checked.fault !== "empty" ? explainField(checked.fault, rule) : null,
    input: {
      segments,
      onChangeText(typed) {
        const edit = applyEdit(segments, typed);
        setCaret(edit.caret);
        onChange({ ...writing, text: edit.text });
      },
      onSelectionChange: ({ nativeEvent }) => setCaret(nativeEvent.selection.end),
    },
    picker: open && {
      query: open.query,
      onPick({ id, displayName }) {
        setCaret(0);
        input.current?.focus();
        onChange({
          text: insertMention(segments, open, id),
          mentions: [...writing.mentions, { id, displayName }],
        });
      },
    },
  };
}

/** The same writing as a form's field. */
export const writingSchema = (rule: TextRule): z.ZodType<Writing, Writing> =>
  z.object({ text: memberText(rule), mentions: z.array(mention) });
