import { resolveLocale } from "@bascule/domain/schemas/preferences";
import { useMemo, type ReactNode } from "react";

import { FontScaleContext } from "@/hooks/useFontScale";
import { TimeFormatContext } from "@/hooks/useMessages";
import { useObservable } from "@/hooks/useObservable";

import { usePreferences } from "./PreferencesContext";
import { useServices } from "./ServicesContext";

/** Supplies the locale, clock format and text size to every component. */
export function DisplayProvider({ children }: { children: ReactNode }) {
  const { displaySettings } = useServices();
  const languageCodes = useObservable(displaySettings.languageCodes);
  const uses24HourClock = useObservable(displaySettings.uses24HourClock);
  const fontScale = useObservable(displaySettings.fontScale);
  const language = usePreferences((state) => state.language);
  const locale = resolveLocale(language, languageCodes);
  const timeFormat = useMemo(
    () => ({ locale, uses24HourClock }),
    [locale, uses24HourClock],
  );
  return (
    <TimeFormatContext value={timeFormat}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </TimeFormatContext>
  );
}
