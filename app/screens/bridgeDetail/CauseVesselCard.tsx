import { getCauseMmsi } from "@bascule/domain/display/causeVessel";
import {
  formatVesselSummary,
  getVesselName,
} from "@bascule/domain/map/vesselText";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { VesselSheet } from "@/app/shared/map/VesselSheet";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { VesselIcon } from "@/components/VesselIcon";
import { useBridge, useFeed, useNowMs } from "@/context/FeedContext";
import { usePreferences } from "@/context/PreferencesContext";
import { useLocale } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export function CauseVesselCard({ bridgeId }: { bridgeId: string }) {
  const theme = useTheme();
  const locale = useLocale();
  const navigation = useNavigation();
  const units = usePreferences((state) => state.units);
  const nowMs = useNowMs();
  const bridge = useBridge(bridgeId);
  const mmsi = bridge ? getCauseMmsi(bridge, nowMs) : null;
  const vessel = useFeed((state) =>
    mmsi === null ? undefined : state.vesselsByMmsi[mmsi],
  );
  // The sheet keeps its vessel when the bridge reopens beneath it.
  const [sheet, setSheet] = useState({ mmsi: "", isVisible: false });

  function showBridge(selectedBridgeId: string) {
    if (selectedBridgeId === bridgeId) return;
    navigation.dispatch(
      StackActions.push("BridgeDetail", { bridgeId: selectedBridgeId }),
    );
  }

  return (
    <>
      {bridge && mmsi !== null && (
        <Section>
          <ListRow
            leading={<VesselIcon size={28} color={theme.accent} />}
            title={getVesselName(vessel, locale)}
            subtitle={formatVesselSummary(vessel, bridge, {
              units,
              locale,
              nowMs,
            })}
            onPress={() => setSheet({ mmsi, isVisible: true })}
          />
        </Section>
      )}
      <VesselSheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
        onSelectBridge={showBridge}
      />
    </>
  );
}
