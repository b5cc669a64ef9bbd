import { useEffect, useEffectEvent, useState } from "react";

import { useNotificationPermissionStore } from "@/context/NotificationPermissionContext";

type PermissionGate = {
  /** Requests notification permission, then runs the action if it is granted. */
  runAction: () => Promise<void>;
  /** True from a refusal until it is dismissed or permission is granted. */
  isRefused: boolean;
  dismissRefusal: () => void;
};

/** A user who returns from system settings with permission need not tap again. */
export function usePermissionGate(action: () => void): PermissionGate {
  const store = useNotificationPermissionStore();
  const [isRefused, setIsRefused] = useState(false);
  const resumeAction = useEffectEvent(() => {
    setIsRefused(false);
    action();
  });

  useEffect(() => {
    if (!isRefused) return;
    return store.subscribe(({ permission }) => {
      if (permission === "granted") resumeAction();
    });
  }, [isRefused, store]);

  return {
    async runAction() {
      if (await store.getState().requestPermission()) action();
      else setIsRefused(true);
    },
    isRefused,
    dismissRefusal: () => setIsRefused(false),
  };
}
