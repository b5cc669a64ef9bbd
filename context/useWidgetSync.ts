import { buildDisplayStatus } from "@bascule/domain/displayStatus/displayStatus";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { MINUTE_MS } from "@bascule/domain/time/durations";
import { useEffect, useMemo } from "react";

import { useTimeFormat } from "@/hooks/useMessages";
import { useObservable } from "@/hooks/useObservable";
import type { PublishedSettings } from "@/services/widgets/widgetService";

import { useFeed, useFeedStore } from "./FeedContext";
import { useFollows } from "./FollowsContext";
import { useInstall } from "./InstallContext";
import { useIsInstallRegistered } from "./InstallSyncContext";
import { useDeviceLocation } from "./LocationContext";
import { usePreferences } from "./PreferencesContext";
import { useServices } from "./ServicesContext";

/** Changes with any status, and otherwise at most once a minute. */
function getFeedRevision(bridges: Bridge[]): string {
  const updateMinutes = bridges.map(({ updatedAt }) =>
    Math.floor(Date.parse(updatedAt) / MINUTE_MS),
  );
  const statuses = bridges.map(({ status }) => status);
  return [Math.max(...updateMinutes), ...statuses].join();
}

function usePublishedSettings(): PublishedSettings {
  const { locale, uses24HourClock } = useTimeFormat();
  const installId = useInstall((state) => state.installId);
  const clockOffsetMs = useFeed((state) => Math.round(state.clockOffsetMs));
  const followedBridgeIds = useFollows((state) => state.bridgeIds);
  const units = usePreferences((state) => state.units);
  const navApp = usePreferences((state) => state.navApp);
  // A launch without a fix keeps the stored location; a withdrawn permission deletes it.
  const lastLocation = useDeviceLocation(({ permission, position }) =>
    permission === "granted" ? (position ?? undefined) : null,
  );
  return useMemo(
    () => ({
      installId,
      locale,
      uses24HourClock,
      clockOffsetMs,
      followedBridgeIds,
      units,
      navApp,
      lastLocation,
    }),
    [
      installId,
      locale,
      uses24HourClock,
      clockOffsetMs,
      followedBridgeIds,
      units,
      navApp,
      lastLocation,
    ],
  );
}

/** Keeps the widgets, and what the car displays read, equal to the app's state. */
export function useWidgetSync(): void {
  const { widgets, isForeground } = useServices();
  const feedStore = useFeedStore();
  const settings = usePublishedSettings();
  const feedRevision = useFeed((state) =>
    getFeedRevision(Object.values(state.bridgesById)),
  );
  // The server refuses a widget registration until it has the install.
  const isInstallRegistered = useIsInstallRegistered();
  // The user sees the widgets right after leaving the app.
  const isInForeground = useObservable(isForeground);

  useEffect(() => {
    const { bridgesById, getNowMs } = feedStore.getState();
    const document = buildDisplayStatus({
      bridges: Object.values(bridgesById),
      locale: settings.locale,
      nowMs: Math.round(getNowMs()),
    });
    // The widgets keep their last document, and the next change retries.
    widgets.publish(settings, document).catch(() => undefined);
  }, [
    widgets,
    feedStore,
    settings,
    feedRevision,
    isInstallRegistered,
    isInForeground,
  ]);
}
