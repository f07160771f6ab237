import type { Mention } from "@isego/contract";
import { useRecyclingState } from "@shopify/flash-list";
import { clsx } from "clsx";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { foldParagraphs, paragraphsOf } from "../../lib/text/paragraphs";
import { segmentsOf, type Segment, type Writing } from "../../lib/text/segments";
import { reportFailure } from "../../runtime/report-failure";
import { Press } from "../ui/press";
import { Span, Text, type TextVariant, type Tone } from "../ui/text";

function Run({ segment }: { segment: Segment }): ReactNode {
  if (segment.kind === "plain") return segment.shown;
  if (segment.kind === "mention" && segment.member.displayName === null) return segment.shown;
  return (
    <Span
      role="link"
      className={clsx("text-accent-ink", segment.kind === "link" ? "underline" : "font-strong")}
      onPress={() =>
        segment.kind === "link"
          ? void openURL(segment.url).catch(reportFailure)
          : goTo(paths.member(segment.member.id))
      }
    >
      {segment.shown}
    </Span>
  );
}

interface Props extends Pick<Writing, "text" | "links"> {
  mentions?: Mention[];
  variant?: TextVariant;
  tone?: Tone;
  /** Shows only the opening of a long text, until the reader asks for more. */
  foldable?: boolean;
}

/** What a member wrote, as they wrote it: each paragraph in its own direction, links live. */
export function MemberText({
  text,
  links,
  mentions = [],
  variant,
  tone,
  foldable,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useRecyclingState(false, [text]);
  const whole = paragraphsOf(segmentsOf({ text, links, mentions }, t("member.deleted")));
  const opening = foldable && !unfolded ? foldParagraphs(whole) : null;

  return (
    <View>
      {(opening ?? whole).map(({ segments, direction, maxLines }, index) => (
        <Text
          key={index}
          variant={variant}
          tone={tone}
          numberOfLines={maxLines}
          style={{ writingDirection: direction, textAlign: direction === "rtl" ? "right" : "left" }}
          className={clsx(segments.length === 0 && "h-3")}
        >
          {segments.map((segment, position) => (
            <Run key={position} segment={segment} />
          ))}
        </Text>
      ))}
      {opening && (
        <Press onPress={() => setUnfolded(true)} className="min-h-11 justify-center self-start">
          <Text variant="smallStrong" tone="accent-ink">
            {t("common.showMore")}
          </Text>
        </Press>
      )}
    </View>
  );
}
