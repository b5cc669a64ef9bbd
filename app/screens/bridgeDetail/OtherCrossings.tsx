import { rankOtherCrossings } from "@bascule/domain/crossings/otherCrossings";
import { getCauseMmsi } from "@bascule/domain/display/causeVessel";
import { getVisibleStatus } from "@bascule/domain/display/freshness";
import { CROSSING_MESSAGES } from "@bascule/domain/messages/crossingMessages";
import { listBridgesAhead } from "@bascule/domain/vessels/bridgesAhead";
import { isVesselVisible } from "@bascule/domain/vessels/vesselExpiry";
import { StackActions, useNavigation } from "@react-navigation/native";

import { CrossingRow } from "@/components/CrossingRow";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { NavigationSheet } from "@/components/NavigationSheet";
import { Section } from "@/components/Section";
import type { FeedState } from "@/context/feed/feedStore";
import { useFeed, useIsRailOnly, useNowMs } from "@/context/FeedContext";
import { usePreferences } from "@/context/PreferencesContext";
import { useMessages } from "@/hooks/useMessages";

import { useNavigationSheet } from "./useNavigationSheet";

/** The first other bridge ahead of the vessel that closes `bridgeId`. */
function selectNextBridgeId(
  { bridgesById, vesselsByMmsi, nowMs }: FeedState,
  bridgeId: string,
): string | null {
  const bridge = bridgesById[bridgeId];
  const mmsi = bridge ? getCauseMmsi(bridge, nowMs) : null;
  const vessel = mmsi === null ? undefined : vesselsByMmsi[mmsi];
  if (!vessel || !isVesselVisible(vessel, nowMs)) return null;
  const nextBridge = listBridgesAhead(vessel).find(
    (ahead) => ahead.bridgeId !== bridgeId,
  );
  return nextBridge?.bridgeId ?? null;
}

function NoCrossingRow({ bridgeId }: { bridgeId: string }) {
  const messages = useMessages(CROSSING_MESSAGES);
  return useIsRailOnly(bridgeId) ? (
    <ListRow
      leading={<IconBadge icon="train-outline" size={28} />}
      title={messages.railOnly}
      subtitle={messages.railOnlyDetail}
    />
  ) : (
    <ListRow
      leading={<IconBadge icon="information" size={28} />}
      title={messages.noAlternative}
      subtitle={messages.noAlternativeDetail}
    />
  );
}

/** Where else to cross, while the bridge is not known to be open. */
export function OtherCrossings({ bridgeId }: { bridgeId: string }) {
  const messages = useMessages(CROSSING_MESSAGES);
  const navigation = useNavigation();
  const units = usePreferences((state) => state.units);
  const bridgesById = useFeed((state) => state.bridgesById);
  const referenceData = useFeed((state) => state.referenceData);
  const nextBridgeId = useFeed((state) => selectNextBridgeId(state, bridgeId));
  const nowMs = useNowMs();
  const { openSheet, sheetProps } = useNavigationSheet();

  const bridge = bridgesById[bridgeId];
  if (!bridge) return null;
  const crossings = rankOtherCrossings({
    bridge,
    bridges: Object.values(bridgesById),
    referenceData,
    nextBridgeId,
    nowMs,
  });
  return (
    <>
      {getVisibleStatus(bridge, nowMs) !== "open" && (
        <Section title={messages.title}>
          {crossings.length === 0 && <NoCrossingRow bridgeId={bridgeId} />}
          {crossings.map((crossing) => (
            <CrossingRow
              key={crossing.id}
              crossing={crossing}
              origin={bridge}
              units={units}
              onShowDetail={() =>
                navigation.dispatch(
                  StackActions.push("BridgeDetail", { bridgeId: crossing.id }),
                )
              }
              onNavigate={() => openSheet(crossing)}
            />
          ))}
        </Section>
      )}
      <NavigationSheet {...sheetProps} />
    </>
  );
}
