import type { ReactNode } from "react";
import { closeSheet } from "../../stores/overlay-store";
import { ChoiceGroup, ChoiceRow } from "../ui/choice-row";
import { SheetHeading } from "./sheet-heading";

interface Picker<Value> {
  title: string;
  values: readonly Value[];
  selected: Value;
  labelOf(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
}

export function PickSheet<const Value extends string | number>({
  title,
  values,
  selected,
  labelOf,
  onSelect,
}: Picker<Value>): ReactNode {
  return (
    <>
      <SheetHeading title={title} />
      <ChoiceGroup label={title}>
        {values.map((value) => (
          <ChoiceRow
            key={value}
            label={labelOf(value)}
            checked={value === selected}
            onPress={() => {
              closeSheet();
              onSelect(value);
            }}
          />
        ))}
      </ChoiceGroup>
    </>
  );
}
