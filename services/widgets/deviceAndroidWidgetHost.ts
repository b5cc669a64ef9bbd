import { buildAndroidWidgetContent } from "@bascule/domain/displayStatus/androidWidgetContent";
import { buildDisplayStatus } from "@bascule/domain/displayStatus/displayStatus";
import {
  listContentChangeTimes,
  type WidgetSource,
} from "@bascule/domain/displayStatus/widgetContent";
import {
  NEAREST_SELECTION,
  type WidgetSelection,
} from "@bascule/domain/displayStatus/widgetSelection";
import type { SharedSettings } from "@bascule/domain/displayStatus/sharedSettings";
import type { Locale } from "@bascule/domain/schemas/common";
import { resolveLocale } from "@bascule/domain/schemas/preferences";
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { getLocales } from "expo-localization";
import { getDevicePushTokenAsync } from "expo-notifications";
import {
  getWidgetInfo,
  requestWidgetUpdateById,
} from "react-native-android-widget";

import { createHttpClient } from "@/config/httpClient";
import { displayStoreModule } from "@/modules/displayStore/displayStoreModule";
import { createInstallApi } from "@/services/push/installApi";
import { ANDROID_WIDGET_NAME } from "@/widgets/android/androidWidgetName";
import { renderAndroidWidget } from "@/widgets/android/renderAndroidWidget";

import { createDisplayStore } from "./displayStore";
import type { WidgetHost } from "./storedWidgetService";
import { syncWidgetRegistration } from "./widgetRequests";

export const REFRESH_TASK_NAME = "refreshWidgets";
const REFRESH_INTERVAL_MINUTES = 15;

export const androidDisplayStore = createDisplayStore(displayStoreModule);

/** The app's language, or the phone's before the app has been opened. */
export async function readWidgetLocale(): Promise<Locale> {
  const settings = await androidDisplayStore.settings.read();
  const languageCodes = getLocales().flatMap(
    ({ languageCode }) => languageCode ?? [],
  );
  return settings?.locale ?? resolveLocale("system", languageCodes);
}

async function readSelection(widgetId: number): Promise<WidgetSelection> {
  const selection = await androidDisplayStore.openSelection(widgetId).read();
  return selection ?? NEAREST_SELECTION;
}

async function readSource(): Promise<WidgetSource & { clockOffsetMs: number }> {
  const settings = await androidDisplayStore.settings.read();
  const document = await androidDisplayStore.document.read();
  if (settings && document) {
    return { settings, document, clockOffsetMs: settings.clockOffsetMs };
  }
  const locale = await readWidgetLocale();
  return {
    settings: {
      followedBridgeIds: [],
      lastLocation: null,
      uses24HourClock: true,
    },
    document: buildDisplayStatus({ bridges: [], locale, nowMs: Date.now() }),
    clockOffsetMs: 0,
  };
}

/** Draws `widgetId` from the store, and schedules its next change. */
export async function drawWidget(widgetId: number): Promise<void> {
  const source = await readSource();
  const selection = await readSelection(widgetId);
  const nowMs = Date.now() + source.clockOffsetMs;
  const content = buildAndroidWidgetContent(source, selection, nowMs);
  await requestWidgetUpdateById({
    widgetName: ANDROID_WIDGET_NAME,
    widgetId,
    renderWidget: (size) => renderAndroidWidget(content, size),
  });
  const [changeTimeMs] = listContentChangeTimes(source, selection, nowMs);
  if (changeTimeMs !== undefined) {
    const deviceTimeMs = changeTimeMs - source.clockOffsetMs;
    await displayStoreModule.scheduleWidgetUpdate(widgetId, deviceTimeMs);
  }
}

async function listWidgetIds(): Promise<number[]> {
  const widgets = await getWidgetInfo(ANDROID_WIDGET_NAME);
  return widgets.map(({ widgetId }) => widgetId);
}

/** Rejects without an FCM token, because the install could receive no push. */
async function createInstall({
  apiUrl,
  installId,
  locale,
}: SharedSettings): Promise<void> {
  const { data: pushToken } = await getDevicePushTokenAsync();
  // Clear my data must not be followed by a new row for the replaced id.
  const settings = await androidDisplayStore.settings.read();
  if (settings?.installId !== installId) return;
  const installApi = createInstallApi(createHttpClient(apiUrl), "android");
  await installApi.register(installId, pushToken, locale);
}

export const androidWidgetHost: WidgetHost = {
  hasWidgets: async () => (await listWidgetIds()).length > 0,
  async updateWidgets() {
    const widgetIds = await listWidgetIds();
    await Promise.all(widgetIds.map(drawWidget));
    const selections = await Promise.all(widgetIds.map(readSelection));
    await syncWidgetRegistration(
      androidDisplayStore,
      selections,
      Date.now(),
      createInstall,
    );
    await (widgetIds.length === 0
      ? unregisterTaskAsync(REFRESH_TASK_NAME)
      : registerTaskAsync(REFRESH_TASK_NAME, {
          minimumInterval: REFRESH_INTERVAL_MINUTES,
        }));
  },
};
