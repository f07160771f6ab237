import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Gone, PendingBody } from "../../../../components/layout/not-loaded";
import { Screen } from "../../../../components/layout/screen";
import { Composer } from "../../../../components/writing/composer";
import { useMe } from "../../../../hooks/account/use-me";
import { useFetched } from "../../../../hooks/data/use-entity";
import { useEditPost } from "../../../../hooks/posts/use-write-post";
import { useRouteId } from "../../../../hooks/use-route-id";
import { goBack } from "../../../../lib/navigation";
import { entities } from "../../../../runtime/entities";

export default function EditPost(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useFetched(entities.post, id);
  const edit = useEditPost();

  const isEditable = query.data?.author?.id === useMe().id;

  if (!query.data || !isEditable)
    return (
      <Screen title={t("composer.editTitle")}>
        {query.data ? <Gone /> : <PendingBody query={query} />}
      </Screen>
    );
  return (
    <Composer
      editing={query.data}
      busy={edit.isPending}
      onSend={({ writing }) => edit.mutateAsync({ id, text: writing.text })}
      onSent={goBack}
    />
  );
}
