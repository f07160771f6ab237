import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ThreadSort } from "../../lib/thread/thread-rows";
import { openSheet } from "../../stores/overlay-store";
import { PickSheet } from "../overlay/pick-sheet";
import { PickerChip } from "../ui/picker-chip";
import { Text } from "../ui/text";

interface Props {
  count: number;
  sort: ThreadSort;
  onSort(sort: ThreadSort): void;
}

export function ThreadHeading({ count, sort, onSort }: Props): ReactNode {
  const { t } = useTranslation();
  const labelOf = (value: ThreadSort): string => t(`thread.sort.${value}`);
  if (count === 0) return null;

  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="bodyStrong">
        {t("thread.count", { count })}
      </Text>
      <PickerChip
        label={t("thread.order")}
        value={labelOf(sort)}
        onPress={() =>
          openSheet(
            <PickSheet
              title={t("thread.order")}
              values={["oldest", "newest"]}
              selected={sort}
              labelOf={labelOf}
              onSelect={onSort}
            />,
          )
        }
      />
    </View>
  );
}
