import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFillGap, type ThreadView } from "../../hooks/threads/use-thread";
import type { Gap } from "../../lib/thread/thread-rows";
import { Press } from "../ui/press";
import { Spinner } from "../ui/spinner";
import { Text } from "../ui/text";
import { Rails } from "./rails";

export function GapRow({ view, gap }: { view: ThreadView; gap: Gap }): ReactNode {
  const { t } = useTranslation();
  const { fill, isFilling } = useFillGap(view);
  return (
    <Rails depth={1}>
      <Press
        disabled={isFilling}
        onPress={() => fill(gap)}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Text variant="smallStrong" tone="accent-ink">
          {t("thread.moreReplies", { count: gap.size })}
        </Text>
        {isFilling && <Spinner />}
      </Press>
    </Rails>
  );
}
