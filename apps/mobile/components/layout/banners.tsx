import type { Deletion } from "@isego/contract";
import { useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MeContext } from "../../hooks/account/use-me";
import { useCancelDeletion } from "../../hooks/account/use-my-data";
import { useOnline } from "../../hooks/use-online";
import { formatDate } from "../../lib/format";
import { showToast } from "../../stores/overlay-store";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

function DeletionBanner({ deletion }: { deletion: Deletion }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelDeletion(() => showToast(t("deletion.cancelled")));
  return (
    <View className="mb-2 bg-raised py-1">
      <View className="w-full max-w-column self-center ps-4">
        <Notice
          pinned
          icon="auto-delete"
          tone="danger"
          message={t("deletion.banner", { date: formatDate(deletion.completesAt, "date") })}
        >
          <Button
            compact
            look="bare"
            label={t("common.cancel")}
            spokenLabel={t("deletion.cancel")}
            busy={cancel.isPending}
            onPress={cancel.mutate}
          />
        </Notice>
      </View>
    </View>
  );
}

/** What holds on every screen: that the phone is offline, or that the account is to be deleted. */
export function Banners(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const deletion = useContext(MeContext)?.deletion;

  return (
    <>
      {!online && (
        <View role="alert" aria-live="polite" className="mb-2 items-center bg-raised py-2">
          <Notice pinned icon="cloud-off" tone="caution" message={t("common.offline")} />
        </View>
      )}
      {deletion && <DeletionBanner deletion={deletion} />}
    </>
  );
}
