import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Composer } from "../../components/writing/composer";
import { useCached } from "../../hooks/data/use-entity";
import { usePublishPost } from "../../hooks/posts/use-write-post";
import { haptics } from "../../lib/haptics";
import { paths } from "../../lib/paths";
import { entities } from "../../runtime/entities";

export default function Compose(): ReactNode {
  const { t } = useTranslation();
  const { spaceId = "" } = useLocalSearchParams<{ spaceId?: string }>();
  const space = useCached(entities.space, spaceId);
  const publish = usePublishPost();

  return (
    <Composer
      space={space && { id: space.id, name: space.name }}
      busy={publish.isPending}
      onSend={(draft, idempotencyKey) =>
        publish.mutateAsync({ text: draft.writing.text, spaceId: draft.space?.id, idempotencyKey })
      }
      onSent={() => {
        haptics.success();
        AccessibilityInfo.announceForAccessibility(t("composer.posted"));
        router.dismissTo(paths.feed);
      }}
    />
  );
}
