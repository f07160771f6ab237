import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../ui/text";

export function Counter({ length, max }: { length: number; max: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      variant={length > max ? "captionStrong" : "caption"}
      tone={length > max ? "danger" : "ink-faint"}
      className="ms-auto shrink-0"
    >
      {t("field.counter", { length, max })}
    </Text>
  );
}
