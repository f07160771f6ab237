import { lexer, type MarkedToken, type Token } from "marked";
import { Fragment, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Span, Text, type TextVariant } from "./text";

function inline(tokens: Token[]): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => {
    if (token.type === "strong")
      return (
        <Span key={index} className="font-strong text-ink">
          {inline(token.tokens)}
        </Span>
      );
    if ("tokens" in token && token.tokens) return <Span key={index}>{inline(token.tokens)}</Span>;
    // A line break inside a paragraph of the file is only a space.
    return "text" in token ? token.text.replace(/\n/g, " ") : "\n";
  });
}

/** The charter's Markdown: paragraphs, lists and bold. Other marks show as their plain text. */
export function Markdown({
  source,
  variant = "body",
}: {
  source: string;
  variant?: TextVariant;
}): ReactNode {
  const blocks = useMemo(
    () => lexer(source).filter(({ type }) => type !== "space") as MarkedToken[],
    [source],
  );
  const paragraph = (tokens: Token[]): ReactNode => (
    <Text variant={variant} tone="ink-soft" className="shrink">
      {inline(tokens)}
    </Text>
  );

  return (
    <View className="gap-2">
      {blocks.map((block, index) => (
        <Fragment key={index}>
          {block.type === "list"
            ? block.items.map((item, position) => (
                <View key={position} className="flex-row gap-2">
                  <Text
                    aria-hidden={!block.ordered}
                    variant={variant}
                    tone="accent-ink"
                    className="shrink-0"
                  >
                    {block.ordered ? `${position + 1}.` : "•"}
                  </Text>
                  {paragraph(item.tokens)}
                </View>
              ))
            : paragraph([block])}
        </Fragment>
      ))}
    </View>
  );
}
