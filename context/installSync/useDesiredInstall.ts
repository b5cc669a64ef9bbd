import { useMemo } from "react";

import { useLocale } from "@/hooks/useMessages";

import { useInstall } from "../InstallContext";
import { useLiveViews } from "../LiveViewsContext";
import { useSubscriptions } from "../SubscriptionsContext";
import type { DesiredInstall } from "./installRecord";

/** The enabled subscriptions, and the activities that have a token. */
export function useDesiredInstall(): DesiredInstall {
  const installId = useInstall((state) => state.installId);
  const locale = useLocale();
  const subscriptions = useSubscriptions((state) => state.subscriptions);
  const liveViews = useLiveViews((state) => state.liveViews);
  return useMemo(
    () => ({
      installId,
      locale,
      subscriptions: Object.fromEntries(
        subscriptions
          .filter(({ enabled }) => enabled)
          .map(({ bridgeId, options }) => [bridgeId, options]),
      ),
      activities: Object.fromEntries(
        liveViews.flatMap(({ activityId, bridgeId, pushToken }) =>
          pushToken === null ? [] : [[activityId, { bridgeId, pushToken }]],
        ),
      ),
    }),
    [installId, locale, subscriptions, liveViews],
  );
}
