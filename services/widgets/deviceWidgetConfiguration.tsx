import type { WidgetSelection } from "@bascule/domain/displayStatus/widgetSelection";
import type { Locale } from "@bascule/domain/schemas/common";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import type { WidgetConfigurationScreenProps } from "react-native-android-widget";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { WidgetPicker } from "@/components/WidgetPicker";
import { FONT_SOURCES } from "@/constants/fonts";
import { FontScaleContext } from "@/hooks/useFontScale";
import { TimeFormatContext } from "@/hooks/useMessages";
import { displayStoreModule } from "@/modules/displayStore/displayStoreModule";

import {
  androidDisplayStore,
  drawWidget,
  readWidgetLocale,
} from "./deviceAndroidWidgetHost";

type StoredState = { locale: Locale; selection: WidgetSelection | null };

/** The root of Android's widget configuration activity. */
export function WidgetConfigurationRoot({
  widgetInfo: { widgetId },
  setResult,
}: WidgetConfigurationScreenProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { fontScale } = useWindowDimensions();
  const [stored, setStored] = useState<StoredState | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(() => {
    void Promise.all([
      readWidgetLocale(),
      androidDisplayStore.openSelection(widgetId).read(),
    ]).then(([locale, selection]) => setStored({ locale, selection }));
  }, [widgetId]);

  async function saveSelection(selection: WidgetSelection) {
    try {
      await androidDisplayStore.openSelection(widgetId).write(selection);
    } catch {
      setHasSaveFailed(true);
      return;
    }
    await drawWidget(widgetId);
    // Android sends no update after configuration. The widget task fetches and
    // registers, and unlike this activity it keeps the process running.
    await displayStoreModule.scheduleWidgetUpdate(widgetId, Date.now());
    setResult("ok");
  }

  return (
    <SafeAreaProvider>
      <StatusBar />
      {stored && (areFontsLoaded || fontError) && (
        <TimeFormatContext
          value={{ locale: stored.locale, uses24HourClock: true }}
        >
          <FontScaleContext value={fontScale}>
            <WidgetPicker
              selection={stored.selection}
              hasSaveFailed={hasSaveFailed}
              onSelect={saveSelection}
              onCancel={() => setResult("cancel")}
            />
          </FontScaleContext>
        </TimeFormatContext>
      )}
    </SafeAreaProvider>
  );
}
