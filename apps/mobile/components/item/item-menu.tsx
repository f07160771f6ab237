import type { Item, ItemType } from "@isego/contract";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMe } from "../../hooks/account/use-me";
import { plainText } from "../../lib/describe";
import { reportFailure } from "../../runtime/report-failure";
import { showToast } from "../../stores/overlay-store";
import { SilenceRows } from "../member/silence-rows";
import { askToConfirm } from "../overlay/confirm";
import { useOpenReport } from "../report/report-sheet";
import { MenuRow, SheetMenuRow } from "../ui/menu-row";

interface Props {
  type: ItemType;
  item: Item;
  onDelete(): Promise<void>;
  onDeleted?(): void;
  /** Rows that only one type of item has. */
  children?: ReactNode;
}

/** The menu of a post or a comment. */
export function ItemMenu({ type, item, onDelete, onDeleted, children }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const report = useOpenReport();

  function confirmDelete(): void {
    askToConfirm({
      title: t(`item.deleteTitle.${type}`),
      hint: t(item.state === "under_review" ? "item.deleteUnderReviewHint" : "item.deleteHint"),
      action: t("item.delete"),
      danger: true,
      onConfirm: onDelete,
      onDone: onDeleted,
    });
  }

  return (
    <View>
      {children}
      <SheetMenuRow
        icon="content-copy"
        label={t("item.copy")}
        onPress={() =>
          void setStringAsync(plainText(item)).then(
            () => showToast(t("item.copied")),
            reportFailure,
          )
        }
      />
      {item.author?.id === me.id ? (
        <MenuRow icon="delete-outline" danger label={t("item.delete")} onPress={confirmDelete} />
      ) : (
        <>
          {item.author && <SilenceRows member={item.author} />}
          <SheetMenuRow
            icon="outlined-flag"
            danger
            label={t("report.action")}
            onPress={() => report(type, item)}
          />
        </>
      )}
    </View>
  );
}
