import { reactionKinds, type Post, type ReactionKind } from "@isego/contract";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { useToggleReaction } from "../../hooks/posts/use-post-choices";
import { formatCount } from "../../lib/format";
import { Icon, type IconName } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

// The chosen one is filled as well as coloured.
const icons: Record<ReactionKind, { off: IconName; on: IconName }> = {
  agree: { off: "thumb-up-off-alt", on: "thumb-up-alt" },
  disagree: { off: "thumb-down-off-alt", on: "thumb-down-alt" },
  insightful: { off: "lightbulb-outline", on: "lightbulb" },
  thanks: { off: "favorite-border", on: "favorite" },
};

/** The four reactions, all alike. `named` gives each a tile with its name. */
export function Reactions({ post, named }: { post: Post; named?: boolean }): ReactNode {
  const { t } = useTranslation();
  const toggle = useToggleReaction();
  // With large text the tiles go two by two, so that all four stay the same size.
  const tileWidth = PixelRatio.getFontScale() > 1.15 ? "min-w-[48%]" : "min-w-[23.5%]";

  return reactionKinds.map((kind) => {
    const chosen = post.myReaction === kind;
    const count = post.reactions[kind];
    const idleTone = named ? "ink-soft" : "ink-faint";
    const tone = chosen ? "accent-ink" : idleTone;
    const idleFill = named ? "bg-raised" : "bg-card";
    return (
      <Press
        key={kind}
        aria-label={`${t(`reaction.${kind}`)}, ${count}`}
        aria-pressed={chosen}
        accessibilityState={{ selected: chosen }}
        onPress={() => toggle(post, kind)}
        className={clsx(
          "min-h-11 items-center justify-center",
          named ? [tileWidth, "grow rounded-field px-1 py-1.5"] : "min-w-[19%] rounded-full px-0.5",
          chosen ? "bg-wash" : idleFill,
        )}
      >
        <View className="flex-row items-center gap-0.5">
          <Icon name={icons[kind][chosen ? "on" : "off"]} size={19} tone={tone} />
          {count > 0 && (
            <Text variant="smallStrong" tone={tone} maxFontSizeMultiplier={1.4}>
              {formatCount(count)}
            </Text>
          )}
        </View>
        {named && (
          <Text variant="tiny" tone={tone}>
            {t(`reaction.${kind}`)}
          </Text>
        )}
      </Press>
    );
  });
}
