import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  type WidgetTaskHandlerProps,
} from "react-native-android-widget";

import {
  androidDisplayStore,
  androidWidgetHost,
  drawWidget,
  REFRESH_TASK_NAME,
} from "./deviceAndroidWidgetHost";
import { WidgetConfigurationRoot } from "./deviceWidgetConfiguration";
import { refreshDocument } from "./widgetRequests";

/** Fetches the document and redraws every widget. */
export async function refreshAndroidWidgets(): Promise<void> {
  if (await androidWidgetHost.hasWidgets()) {
    await refreshDocument(androidDisplayStore);
  }
  await androidWidgetHost.updateWidgets();
}

async function handleWidgetTask({
  widgetAction,
  widgetInfo: { widgetId },
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === "WIDGET_DELETED") {
    await androidDisplayStore.openSelection(widgetId).remove();
    await androidWidgetHost.updateWidgets();
    return;
  }
  // The request can take seconds, and stale data must turn grey at once.
  await drawWidget(widgetId);
  if (widgetAction !== "WIDGET_RESIZED") await refreshAndroidWidgets();
}

/** Call at module level: Android starts these without the app's activity. */
export function registerAndroidWidgets(): void {
  registerWidgetTaskHandler(handleWidgetTask);
  registerWidgetConfigurationScreen(WidgetConfigurationRoot);
  defineTask(REFRESH_TASK_NAME, async () => {
    await refreshAndroidWidgets();
    return BackgroundTaskResult.Success;
  });
}
