import type { Locale, Localized } from "@bascule/domain/schemas/common";
import type { TimeFormat } from "@bascule/domain/time/timeFormats";
import { createContext, useContext } from "react";

export const TimeFormatContext = createContext<TimeFormat>({
  locale: "en",
  uses24HourClock: true,
});

export function useTimeFormat(): TimeFormat {
  return useContext(TimeFormatContext);
}

export function useLocale(): Locale {
  return useTimeFormat().locale;
}

export function useMessages<Messages>(catalog: Localized<Messages>): Messages {
  return catalog[useLocale()];
}
