import { checkText, textRules } from "@isego/contract";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useSettled } from "../../hooks/use-settled";
import { explainField } from "../../lib/explain";
import { useColours } from "../../providers/theme-provider";
import { FieldError } from "../form/field-error";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";

/** Tells of the cleaned text once typing pauses, so that a keystroke draws no list. */
export function SearchBox({ onSearch }: { onSearch(query: string): void }): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState("");
  const { text, fault } = checkText(useSettled(value), textRules.search);
  useEffect(() => {
    if (!fault) onSearch(text);
  }, [text, fault, onSearch]);

  return (
    <>
      <View className="min-h-12 flex-row items-center gap-2 rounded-full bg-raised pe-1 ps-4">
        <Icon name="search" tone="ink-faint" />
        <TextInput
          role="searchbox"
          aria-label={t("search.label")}
          placeholder={t("search.label")}
          placeholderTextColor={useColours()["ink-faint"]}
          value={value}
          onChangeText={setValue}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          className="min-w-0 flex-1 py-3 font-regular text-[16px] text-ink"
        />
        {value !== "" && (
          <IconButton
            icon="close"
            look="bare"
            label={t("search.clear")}
            onPress={() => setValue("")}
          />
        )}
      </View>
      <FieldError message={fault && explainField(fault, textRules.search)} />
    </>
  );
}
