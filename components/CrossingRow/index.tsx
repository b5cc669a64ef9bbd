import type { OtherCrossing } from "@bascule/domain/crossings/otherCrossings";
import { formatDistance } from "@bascule/domain/display/distanceText";
import { getCompassPointBetween } from "@bascule/domain/map/compass";
import { CROSSING_MESSAGES } from "@bascule/domain/messages/crossingMessages";
import { NAVIGATION_MESSAGES } from "@bascule/domain/messages/navigationMessages";
import { STATUS_MESSAGES } from "@bascule/domain/messages/statusMessages";
import type { Coordinates } from "@bascule/domain/schemas/common";
import type { Units } from "@bascule/domain/schemas/preferences";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { FixedCrossingSymbol } from "@/components/FixedCrossingSymbol";
import { ListRow } from "@/components/ListRow";
import { RoundButton } from "@/components/RoundButton";
import { StatusSymbol } from "@/components/StatusSymbol";
import { RADII } from "@/constants/theme";
import { useLocale } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";
import { PHRASE_SEPARATOR } from "@/utils/joinPhrases";

export type CrossingRowProps = {
  crossing: OtherCrossing;
  /** The bridge that the direction is given from. */
  origin: Coordinates;
  units: Units;
  /** Not called for a fixed crossing, which has no detail screen. */
  onShowDetail: () => void;
  onNavigate: () => void;
};

const SYMBOL_SIZE = 28;

export function CrossingRow({
  crossing,
  origin,
  units,
  onShowDetail,
  onNavigate,
}: CrossingRowProps) {
  const theme = useTheme();
  const locale = useLocale();
  const messages = CROSSING_MESSAGES[locale];
  const { status } = crossing;
  const isFixed = status === "fixed";
  const name = crossing.names[locale];
  const statusLabel = isFixed
    ? messages.neverLifts
    : STATUS_MESSAGES[locale].status[status];
  const locationText = messages.location(
    formatDistance(crossing.distanceMeters, units, locale),
    getCompassPointBetween(origin, crossing),
  );
  const warning =
    status === "closed" ? messages.sameVessel : messages.vesselReachesNext;
  const spokenPhrases = [
    statusLabel,
    locationText,
    crossing.hasSameVessel && warning,
  ];

  return (
    <ListRow
      aria-label={`${name}. ${spokenPhrases.filter(Boolean).join(", ")}.`}
      leading={
        isFixed ? (
          <FixedCrossingSymbol size={SYMBOL_SIZE} />
        ) : (
          <StatusSymbol status={status} size={SYMBOL_SIZE} />
        )
      }
      title={name}
      subtitle={
        <>
          {isFixed ? (
            statusLabel
          ) : (
            <AppText
              variant="secondary"
              weight="semibold"
              color={theme.status[status].text}
            >
              {statusLabel}
            </AppText>
          )}
          {`${PHRASE_SEPARATOR}${locationText}`}
          {crossing.hasSameVessel && (
            <AppText
              variant="secondary"
              weight="medium"
              color={theme.status.closing_soon.text}
            >
              {`\n${warning}`}
            </AppText>
          )}
        </>
      }
      control={
        <RoundButton
          icon="navigate-outline"
          label={NAVIGATION_MESSAGES[locale].navigateTo(name)}
          color={theme.accent}
          style={styles.navigateButton}
          onPress={onNavigate}
        />
      }
      onPress={isFixed ? undefined : onShowDetail}
    />
  );
}

const styles = StyleSheet.create({
  navigateButton: { borderRadius: RADII.button },
});
