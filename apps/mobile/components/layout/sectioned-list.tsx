import { useState, type ReactElement, type ReactNode } from "react";
import { usePaged } from "../../hooks/data/use-paged";
import type { ListSource } from "../../runtime/lists";
import { EmptyState } from "../ui/empty-state";
import type { IconName } from "../ui/icon";
import { Segmented } from "../ui/segmented";
import { PagedList, type ListItem } from "./paged-list";

export interface Section<Item> {
  name: string;
  source: ListSource<Item>;
  render(info: { item: Item }): ReactElement;
  icon: IconName;
  /** Its label, and the two lines of its empty state. */
  words: { title: string; empty: string; hint: string };
  /** Takes the place of that empty state. */
  instead?: ReactElement;
}

export type Sections<Item> = [Section<Item>, ...Section<Item>[]];

interface Props<Item> {
  sections: Sections<Item>;
  /** Over and under the control that switches sections. */
  above?: ReactNode;
  below?: ReactNode;
  /** For a choice that is kept elsewhere, such as in the address. */
  selected?: string;
  onSelect?(name: string): void;
}

/** Several lists in one place, one at a time. */
export function SectionedList<Item extends ListItem>({
  sections,
  above,
  below,
  selected,
  onSelect,
}: Props<Item>): ReactNode {
  const [picked, setPicked] = useState<string>();
  const named = (name?: string): Section<Item> =>
    sections.find((section) => section.name === name) ?? sections[0];
  const { name, source, render, icon, words, instead } = named(selected ?? picked);

  return (
    <PagedList
      list={usePaged(source)}
      renderItem={render}
      header={
        <>
          {above}
          <Segmented
            values={sections.map((section) => section.name)}
            selected={name}
            labelOf={(value) => named(value).words.title}
            onSelect={onSelect ?? setPicked}
          />
          {below}
        </>
      }
      empty={instead ?? <EmptyState icon={icon} title={words.empty} hint={words.hint} />}
    />
  );
}
