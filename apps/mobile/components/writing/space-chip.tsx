import type { Post } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCached } from "../../hooks/data/use-entity";
import { usePaged } from "../../hooks/data/use-paged";
import { entities } from "../../runtime/entities";
import { lists } from "../../runtime/lists";
import { closeSheet, openSheet } from "../../stores/overlay-store";
import { NotLoaded } from "../layout/not-loaded";
import { SheetHeading } from "../overlay/sheet-heading";
import { Button } from "../ui/button";
import { ChoiceGroup, ChoiceRow } from "../ui/choice-row";
import { PickerChip } from "../ui/picker-chip";

interface Props {
  space: Post["space"];
  onChange(space: Post["space"]): void;
}

function SpaceChoice({ id, space, onChange }: Props & { id: string }): ReactNode {
  const name = useCached(entities.space, id)?.name ?? "";
  return (
    <ChoiceRow label={name} checked={space?.id === id} onPress={() => onChange({ id, name })} />
  );
}

function SpaceSheet({ space, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const mine = usePaged(lists.mySpaces);
  function choose(chosen: Post["space"]): void {
    closeSheet();
    onChange(chosen);
  }

  return (
    <>
      <SheetHeading title={t("composer.where")} hint={t("composer.whereHint")} />
      <ChoiceGroup label={t("composer.where")}>
        <ChoiceRow label={t("composer.noSpace")} checked={!space} onPress={() => choose(null)} />
        {mine.items?.map((id) => (
          <SpaceChoice key={id} id={id} space={space} onChange={choose} />
        ))}
      </ChoiceGroup>
      {!mine.items && <NotLoaded query={mine} />}
      {mine.hasMore && <Button look="bare" label={t("common.showMore")} onPress={mine.loadMore} />}
    </>
  );
}

/** Chooses the Space that a new post goes into. */
export function SpaceChip(props: Props): ReactNode {
  const { t } = useTranslation();
  // Fetched now, so that the sheet opens full.
  usePaged(lists.mySpaces);
  return (
    <PickerChip
      icon="groups"
      label={t("composer.where")}
      value={props.space?.name ?? t("composer.noSpace")}
      onPress={() => openSheet(<SpaceSheet {...props} />)}
    />
  );
}
