import { hostedPages } from "@isego/contract";
import { openURL } from "expo-linking";
import { useRuntime } from "../providers/runtime-provider";
import { reportFailure } from "../runtime/report-failure";
import { useLocale } from "./account/use-locale";

/** The address of one of the server's own pages, in the app's language. */
export function useHostedPageUrl(): (page: keyof typeof hostedPages) => string {
  const { device } = useRuntime();
  const locale = useLocale();
  return (page) => `${device.apiUrl}${hostedPages[page]}?locale=${locale}`;
}

/** Opens it in the phone's browser. */
export function useOpenHostedPage(): (page: keyof typeof hostedPages) => void {
  const urlOf = useHostedPageUrl();
  return (page) => void openURL(urlOf(page)).catch(reportFailure);
}
