import type { Item } from "@isego/contract";
import { useRecyclingState } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { placeholderOf } from "../../lib/describe";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { Tag } from "../ui/tag";
import type { TextVariant } from "../ui/text";
import { MemberText } from "./member-text";

interface Props {
  item: Item;
  /** The viewer has muted or blocked its author. */
  muted?: boolean;
  variant?: TextVariant;
  foldable?: boolean;
}

/** The text of a post or comment, or what stands in for it. */
export function ItemBody({ item, muted, variant, foldable }: Props): ReactNode {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useRecyclingState(false, [item.id]);
  if (item.text === null)
    return (
      <Notice
        icon={item.state === "deleted" ? "delete-outline" : "gavel"}
        message={placeholderOf(item)}
      />
    );

  return (
    <View className="gap-2">
      {item.state === "under_review" && (
        <View className="flex-row">
          <Tag icon="gavel" tone="caution" label={t("item.underReview")} />
        </View>
      )}
      {item.state === "hidden" && (
        <Notice
          icon="gavel"
          tone="caution"
          message={t("item.hiddenFromOthers", { article: item.hiddenUnder })}
        />
      )}
      {(item.reported || muted) && !revealed ? (
        <Notice
          icon={item.reported ? "outlined-flag" : "volume-off"}
          message={t(item.reported ? "item.reported" : "item.muted")}
        >
          <Button compact look="bare" label={t("item.show")} onPress={() => setRevealed(true)} />
        </Notice>
      ) : (
        <MemberText
          text={item.text}
          links={item.links}
          mentions={item.mentions}
          variant={variant}
          foldable={foldable}
        />
      )}
    </View>
  );
}
