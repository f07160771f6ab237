import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { intlFormat } from "date-fns/intlFormat";
import { isSameYear } from "date-fns/isSameYear";
import { getLocales } from "expo-localization";
import { t } from "i18next";
import { serverNow } from "../stores/clock-store";
import { currentLocale } from "./language";

type Moment = string | number | Date;

const HOUR = 60;
const DAY = 24 * HOUR;

const dateStyles = {
  day: { day: "numeric", month: "short" },
  date: { day: "numeric", month: "long", year: "numeric" },
  month: { month: "long", year: "numeric" },
  moment: { day: "numeric", month: "short", hour: "2-digit", minute: "2-digit" },
} as const;

/** In the phone's time zone, and by its region's habits where it is set to the app's language. */
export function formatDate(moment: Moment, style: keyof typeof dateStyles): string {
  const language = currentLocale();
  const regional = getLocales().find(({ languageCode }) => languageCode === language);
  const locale = regional?.regionCode ? `${language}-${regional.regionCode}` : language;
  const year = isSameYear(moment, serverNow()) ? undefined : "numeric";
  return intlFormat(moment, { year, ...dateStyles[style] }, { locale });
}

/** "12 min", "3 h" and "5 d", then the date. */
export function formatAge(moment: Moment, now: number): string {
  const minutes = differenceInMinutes(now, moment);
  if (minutes < 1) return t("time.now");
  if (minutes < HOUR) return t("time.minutes", { n: minutes });
  if (minutes < DAY) return t("time.hours", { n: Math.floor(minutes / HOUR) });
  if (minutes < 7 * DAY) return t("time.days", { n: Math.floor(minutes / DAY) });
  return formatDate(moment, "day");
}

/** Rounded down, so that it never promises time that isn't there. */
export function formatTimeLeft(deadline: Moment, now: number): string {
  const minutes = differenceInMinutes(deadline, now);
  if (minutes < 1) return t("time.closing");
  if (minutes < HOUR) return t("time.minutesLeft", { n: minutes });
  if (minutes <= 3 * DAY) return t("time.hoursLeft", { n: Math.floor(minutes / HOUR) });
  return t("time.daysLeft", { n: Math.floor(minutes / DAY) });
}

/** At most four characters in English. Hermes has no compact notation on iOS. */
export function formatCount(count: number): string {
  if (count < 1000) return String(count);
  const [unit, size] = count < 1e6 ? (["thousands", 1e3] as const) : (["millions", 1e6] as const);
  const scaled = count / size;
  return t(`count.${unit}`, { n: scaled < 10 ? Math.floor(scaled * 10) / 10 : Math.floor(scaled) });
}
