import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/context/ServicesContext";

/** Calls `onForeground` each time the app returns from the background. */
export function useForegroundEffect(onForeground: () => void): void {
  const { isForeground } = useServices();
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () =>
      isForeground.subscribe(() => {
        if (isForeground.getValue()) handleForeground();
      }),
    [isForeground],
  );
}
