import { clsx } from "clsx";
import type { ReactNode, Ref } from "react";
import { Platform, ScrollView, TextInput, type TextInputProps } from "react-native";
import { shownText, type Segment } from "../../lib/text/segments";
import { useColours } from "../../providers/theme-provider";
import { Span, Text } from "../ui/text";

export interface StyledInputProps extends Pick<
  TextInputProps,
  "placeholder" | "autoFocus" | "readOnly" | "onChangeText" | "onSelectionChange"
> {
  ref?: Ref<TextInput>;
  label: string;
  segments: Segment[];
  size: "lead" | "body";
  className: string;
}

const sizes = { lead: "text-lead", body: "text-body" };

/** A field that grows with its text and shows mentions in colour. */
export function StyledInput({
  label,
  segments,
  size,
  className,
  ...props
}: StyledInputProps): ReactNode {
  const shared = {
    ...props,
    "aria-label": label,
    multiline: true,
    placeholderTextColor: useColours()["ink-faint"],
  };
  const type = clsx("p-0 font-regular", sizes[size]);
  const runs = segments.map(({ kind, shown }, index) =>
    kind === "mention" ? (
      <Span key={index} className="text-accent-ink">
        {shown}
      </Span>
    ) : (
      shown
    ),
  );

  if (Platform.OS !== "web") {
    return (
      <TextInput {...shared} textAlignVertical="top" className={clsx(type, "text-ink", className)}>
        <Span>{runs}</Span>
      </TextInput>
    );
  }

  // A browser's field neither grows nor takes styled runs, so it lies unseen over a copy that does.
  return (
    <ScrollView className={className} contentContainerClassName="grow">
      <Text aria-hidden variant={size}>
        {runs}
        {"\u200B"}
      </Text>
      <TextInput
        {...shared}
        value={shownText(segments)}
        className={clsx(
          type,
          "absolute inset-0 overflow-hidden text-transparent web:caret-accent web:outline-none",
        )}
      />
    </ScrollView>
  );
}
