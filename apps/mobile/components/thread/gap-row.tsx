import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/data/use-action";
import { useReadOn } from "../../hooks/threads/use-thread";
import type { ThreadView } from "../../runtime/fetch-thread";
import { Press } from "../ui/press";
import { Spinner } from "../ui/spinner";
import { Text } from "../ui/text";
import { Rails } from "./rails";

export function GapRow({
  view,
  rootId,
  size,
}: {
  view: ThreadView;
  rootId: string;
  size: number;
}): ReactNode {
  const { t } = useTranslation();
  const readOn = useReadOn(view);
  const { run, isRunning } = useAction(() => readOn(rootId));
  return (
    <Rails depth={1}>
      <Press
        disabled={isRunning}
        onPress={() => run()}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Text variant="smallStrong" tone="accent-ink">
          {t("thread.moreReplies", { count: size })}
        </Text>
        {isRunning && <Spinner />}
      </Press>
    </Rails>
  );
}
