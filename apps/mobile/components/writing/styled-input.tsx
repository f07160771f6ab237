import { clsx } from "clsx";
import type { ReactNode, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";
import type { Segment } from "../../lib/text/segments";
import { useRuntime } from "../../providers/runtime-provider";
import { useColours } from "../../providers/theme-provider";
import { Span } from "../ui/text";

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

const fontSizeClasses = { lead: "text-lead", body: "text-body" };

/** A multiline input that renders `segments`, with the mentions in the accent colour. */
export function StyledInput({
  label,
  segments,
  size,
  className,
  ...props
}: StyledInputProps): ReactNode {
  const { RichTextInput } = useRuntime().device;
  const colours = useColours();
  return (
    <RichTextInput
      {...props}
      multiline
      aria-label={label}
      placeholderTextColor={colours["ink-faint"]}
      textAlignVertical="top"
      className={clsx("p-0 font-regular text-ink", fontSizeClasses[size], className)}
    >
      <Span>
        {segments.map(({ kind, shown }, index) =>
          kind === "mention" ? (
            <Span key={index} className="text-accent-ink">
              {shown}
            </Span>
          ) : (
            shown
          ),
        )}
      </Span>
    </RichTextInput>
  );
}
