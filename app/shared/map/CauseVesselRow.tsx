import {
  formatVesselSummary,
  getVesselName,
} from "@bascule/domain/map/vesselText";
import type { Bridge } from "@bascule/domain/schemas/bridge";

import { ListRow } from "@/components/ListRow";
import { VesselIcon } from "@/components/VesselIcon";
import { useFeed, useNowMs } from "@/context/FeedContext";
import { usePreferences } from "@/context/PreferencesContext";
import { useLocale } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

type CauseVesselRowProps = {
  bridge: Bridge;
  mmsi: string;
  onSelect: (mmsi: string) => void;
};

/** The vessel `mmsi`, with its position as seen from `bridge`. */
export function CauseVesselRow({
  bridge,
  mmsi,
  onSelect,
}: CauseVesselRowProps) {
  const theme = useTheme();
  const locale = useLocale();
  const units = usePreferences((state) => state.units);
  const nowMs = useNowMs();
  const vessel = useFeed((state) => state.vesselsByMmsi[mmsi]);
  return (
    <ListRow
      leading={<VesselIcon size={28} color={theme.accent} />}
      title={getVesselName(vessel, locale)}
      subtitle={formatVesselSummary(vessel, bridge, { units, locale, nowMs })}
      onPress={() => onSelect(mmsi)}
    />
  );
}
