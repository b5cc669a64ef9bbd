import { formatDistance } from "@bascule/domain/display/distanceText";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { MAP_MESSAGES } from "@bascule/domain/messages/mapMessages";

import { Banner } from "@/components/Banner";
import { usePreferences } from "@/context/PreferencesContext";
import { useServices } from "@/context/ServicesContext";
import { useLocale, useMessages } from "@/hooks/useMessages";

import type { LocationNotice } from "./useMapLocation";

type LocationBannerProps = { notice: LocationNotice; onRetry: () => void };

export function LocationBanner({ notice, onRetry }: LocationBannerProps) {
  const messages = useMessages(MAP_MESSAGES);
  const { tryAgain } = useMessages(COMMON_MESSAGES);
  const locale = useLocale();
  const units = usePreferences((state) => state.units);
  const { openSystemSettings } = useServices();
  const appearance = { tone: "info", icon: "location-outline" } as const;
  switch (notice.kind) {
    case "denied":
      return (
        <Banner
          {...appearance}
          message={messages.locationDenied}
          action={{
            label: messages.enableLocation,
            onPress: openSystemSettings,
          }}
        />
      );
    case "unavailable":
      return (
        <Banner
          {...appearance}
          message={messages.locationUnavailable}
          action={{ label: tryAgain, onPress: onRetry }}
        />
      );
    case "far":
      return (
        <Banner
          {...appearance}
          message={messages.farFromBridges(
            formatDistance(notice.distanceMeters, units, locale),
          )}
        />
      );
  }
}
