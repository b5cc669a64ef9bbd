import { pushDataSchema } from "@bascule/domain/schemas/pushData";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { handleActivityPush } from "@/services/liveActivity/deviceActivityPush";
import { refreshAndroidWidgets } from "@/services/widgets/deviceAndroidWidgets";
import { parseJson } from "@/utils/parseJson";

const TASK_NAME = "bascule-push";

/** The library displays an alert itself, so only the silent pushes remain. */
async function handlePush(
  payload: Notifications.NotificationTaskPayload,
): Promise<void> {
  if ("actionIdentifier" in payload) return;
  const { data } = pushDataSchema.safeParse(
    parseJson(payload.data.dataString ?? ""),
  );
  if (data?.type === "activity") await handleActivityPush(data);
  if (data?.type === "widget_reload") await refreshAndroidWidgets();
}

/**
 * Handles FCM data messages, also while the app is not running, so the entry
 * module must call it as it loads. On iOS, native code handles these pushes.
 */
export function registerNotificationTask(): void {
  if (Platform.OS !== "android") return;
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    TASK_NAME,
    async ({ data, error }) => {
      if (!error) await handlePush(data);
    },
  );
  void Notifications.registerTaskAsync(TASK_NAME);
}
