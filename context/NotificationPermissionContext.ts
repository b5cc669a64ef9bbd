import { createStore } from "zustand/vanilla";

import type { NotificationPermission } from "@/services/push/notificationHost";

import { createStoreContext } from "./storeContext";

type NotificationPermissionState = {
  permission: NotificationPermission;
  /** Reads the permission again, without a prompt. */
  refreshPermission: () => Promise<void>;
  /** Prompts if the system allows it. Resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
};

export const {
  StoreProvider: NotificationPermissionProvider,
  useStoreSelector: useNotificationPermission,
  useStoreApi: useNotificationPermissionStore,
} = createStoreContext("notification permission", async ({ services }) => {
  const { pushGateway } = services;
  // This store is above every screen, so a failed read must not block the launch.
  const initialPermission = await pushGateway
    .getPermission()
    .catch(() => "undetermined" as const);
  return createStore<NotificationPermissionState>()((set) => ({
    permission: initialPermission,
    refreshPermission: async () =>
      set({ permission: await pushGateway.getPermission() }),
    async requestPermission() {
      const permission = await pushGateway.requestPermission();
      set({ permission });
      return permission === "granted";
    },
  }));
});
