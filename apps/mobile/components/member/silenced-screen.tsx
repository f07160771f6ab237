import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePaged } from "../../hooks/data/use-paged";
import { lists } from "../../runtime/lists";
import { PagedList } from "../layout/paged-list";
import { Screen } from "../layout/screen";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { MemberRow } from "./member-row";
import { SilenceButton, type SilenceKind } from "./silence-button";

export function SilencedScreen({ kind }: { kind: SilenceKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t(`silence.${kind}.title`)}>
      <PagedList
        list={usePaged(lists[kind])}
        renderItem={({ item }) => (
          <Card tight>
            <MemberRow
              id={item}
              action={(member) => <SilenceButton key={item} member={member} kind={kind} />}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={kind === "muted" ? "volume-off" : "block"}
            title={t(`silence.${kind}.empty`)}
            hint={t(`silence.${kind}.hint`)}
          />
        }
      />
    </Screen>
  );
}
