import type { Locale } from "@isego/contract";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../lib/language";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";
import { useOnline } from "../use-online";

export function useLocale(): Locale {
  // It is what renders again when the language changes.
  useTranslation();
  return currentLocale();
}

/** Mail, pushes and cited articles follow the language that the server has for the member. */
export function useLocaleOnServer(): void {
  const { api, queryClient } = useRuntime();
  const locale = useLocale();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    api.updateMe({ locale }).then(
      () => refresh(queryClient, keys.cases()),
      // The next start or reconnection sends it again.
      () => undefined,
    );
  }, [api, queryClient, locale, online]);
}
