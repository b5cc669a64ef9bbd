import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { useContext, useEffect, useEffectEvent } from "react";

import { useDeviceLocation } from "@/context/LocationContext";
import { SaveFailureCountContext } from "@/context/SaveFailureContext";
import { useWidgetSync } from "@/context/useWidgetSync";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { useMessages } from "@/hooks/useMessages";
import { useToast } from "@/hooks/useToast";

function useSaveFailureToast() {
  const toast = useToast();
  const messages = useMessages(COMMON_MESSAGES);
  const failureCount = useContext(SaveFailureCountContext);
  const showFailure = useEffectEvent(() =>
    toast.showError(messages.saveFailed),
  );
  useEffect(() => {
    if (failureCount > 0) showFailure();
  }, [failureCount]);
}

/** Work that belongs to no screen. As a leaf, it re-renders nothing else. */
export function AppEffects() {
  const refreshLocation = useDeviceLocation((state) => state.refresh);
  useForegroundEffect(() => void refreshLocation());
  useSaveFailureToast();
  useWidgetSync();
  return null;
}
