import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
  type RefAttributes,
} from "react";
import { ScrollView, Text, TextInput, type TextInputProps } from "react-native";

// Gives a trailing line break its height.
const ZERO_WIDTH_SPACE = "\u200B";

function getTextContent(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) =>
      isValidElement<PropsWithChildren>(child) ? getTextContent(child.props.children) : child,
    )
    .join("");
}

/**
 * A `<textarea>` can't grow or render styled `children`, so a transparent one overlays a `Text`
 * that can. The `rich-text-*` classes are in browser.css.
 */
export function BrowserRichTextInput({
  children,
  className,
  ...props
}: TextInputProps & RefAttributes<TextInput>): ReactNode {
  return (
    <ScrollView className={className} contentContainerStyle={{ flexGrow: 1 }}>
      <Text aria-hidden className="rich-text-content">
        {children}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput {...props} value={getTextContent(children)} className="rich-text-overlay" />
    </ScrollView>
  );
}
