import { LIVE_VIEW_MESSAGES } from "@bascule/domain/messages/liveViewMessages";
import { useState } from "react";

import { useFeed } from "@/context/FeedContext";
import { useActivityContent } from "@/context/liveViews/useActivityContent";
import { useLiveViews } from "@/context/LiveViewsContext";
import { useServices } from "@/context/ServicesContext";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { useMessages } from "@/hooks/useMessages";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useToast } from "@/hooks/useToast";

type StartError = "permission_refused" | "disabled" | "limit_reached";

type LiveViewStarter = {
  requestStart: () => Promise<void>;
  /** The reason for which the last start was refused, until it is dismissed. */
  error: StartError | null;
  dismissError: () => void;
};

export function useStartLiveView(bridgeId: string): LiveViewStarter {
  const messages = useMessages(LIVE_VIEW_MESSAGES);
  const toast = useToast();
  const { pushGateway, playHaptic, isOnline } = useServices();
  const content = useActivityContent(bridgeId);
  const getNowMs = useFeed((state) => state.getNowMs);
  const startLiveView = useLiveViews((state) => state.startLiveView);
  const [error, setError] = useState<StartError | null>(null);

  async function startActivity() {
    if (content === null) return;
    const result = await startLiveView(content, getNowMs()).catch(() => null);
    setError(result === "started" ? null : result);
    if (result === null) toast.showError(messages.startFailed);
    if (result !== "started") return;
    playHaptic();
    toast.showSuccess(
      isOnline.getValue()
        ? messages.started(content.bridgeName)
        : messages.startedOffline,
    );
  }

  const permissionGate = usePermissionGate(startActivity);

  // The only way to learn that the setting was turned on is to start again.
  useForegroundEffect(() => {
    if (error === "disabled") void startActivity();
  });

  return {
    requestStart: pushGateway.activitiesRequirePermission()
      ? permissionGate.runAction
      : startActivity,
    error: permissionGate.isRefused ? "permission_refused" : error,
    dismissError() {
      permissionGate.dismissRefusal();
      setError(null);
    },
  };
}
