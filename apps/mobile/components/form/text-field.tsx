import { checkText, type TextRule } from "@isego/contract";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";
import { explainField } from "../../lib/explain";
import { useRuntime } from "../../providers/runtime-provider";
import { useColours } from "../../providers/theme-provider";
import { Text } from "../ui/text";
import { Counter } from "./counter";
import { FieldError } from "./field-error";

interface Props<Values extends FieldValues, Checked> extends Pick<
  TextInputProps,
  "placeholder" | "autoComplete" | "autoCapitalize"
> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
  label: string;
  rule: TextRule;
  inSheet?: boolean;
}

/** A labelled field with its counter and its error. It never cuts what is typed or pasted. */
export function TextField<Values extends FieldValues, Checked>({
  control,
  name,
  label,
  rule,
  inSheet,
  ...props
}: Props<Values, Checked>): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { length, fault } = checkText(value, rule);
  const { SheetTextInput } = useRuntime().device;
  const Input = inSheet ? SheetTextInput : TextInput;

  // "Too short" waits for a try at sending: every text starts out that way.
  const shownFault = fault && (error || length >= rule.min) ? explainField(fault, rule) : null;
  const message = shownFault ?? (error?.type === "server" ? error.message : null);

  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-3">
        <Text variant="smallStrong" tone="ink-soft" className="shrink">
          {label}
        </Text>
        <Counter length={length} max={rule.max} />
      </View>
      <Input
        {...props}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline={!rule.oneLine}
        textAlignVertical={rule.oneLine ? "center" : "top"}
        placeholderTextColor={useColours()["ink-faint"]}
        className={clsx(
          "rounded-field border bg-raised px-3.5 py-3 font-regular text-[16px] text-ink",
          rule.oneLine ? "min-h-12" : "min-h-20",
          message ? "border-danger" : "border-line focus:border-accent",
        )}
      />
      <FieldError message={message} />
    </View>
  );
}
