import { createStore } from "zustand/vanilla";

import type { NotificationPermission } from "@/services/push/notificationHost";

import { createStoreContext } from "./storeContext";

type NotificationPermissionState = {
  permission: NotificationPermission;
  /** Reads the permission again, without a prompt. */
  refresh: () => Promise<void>;
  /** Prompts if the system allows it. Resolves to whether it is granted. */
  request: () => Promise<boolean>;
};

export const {
  StoreProvider: NotificationPermissionProvider,
  useStoreSelector: useNotificationPermission,
  useStoreApi: useNotificationPermissionStore,
} = createStoreContext("notification permission", async ({ services }) => {
  const { getPermission, requestPermission } = services.pushGateway;
  // This store is above every screen, so a failed read must not block the launch.
  const initialPermission = await getPermission().catch(
    () => "undetermined" as const,
  );
  return createStore<NotificationPermissionState>()((set) => ({
    permission: initialPermission,
    refresh: async () => set({ permission: await getPermission() }),
    async request() {
      const permission = await requestPermission();
      set({ permission });
      return permission === "granted";
    },
  }));
});
