import { getCauseMmsi } from "@bascule/domain/display/causeVessel";
import { getVesselName } from "@bascule/domain/map/vesselText";
import type { Vessel } from "@bascule/domain/schemas/vessel";
import { isVesselVisible } from "@bascule/domain/vessels/vesselExpiry";
import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useShallow } from "zustand/react/shallow";

import { VesselHull } from "@/components/VesselHull";
import { useFeed } from "@/context/FeedContext";
import { useLocale } from "@/hooks/useMessages";

import { MarkerButton } from "./MarkerButton";
import { MARKER_Z_INDEXES } from "./markerOrder";
import { useInterpolatedPose } from "./useInterpolatedPose";

type VesselMarkersProps = { onSelect?: (mmsi: string) => void };

type VesselMarkerProps = VesselMarkersProps & {
  vessel: Vessel;
  isAnimated: boolean;
};

const VesselMarker = memo(function VesselMarker({
  vessel,
  isAnimated,
  onSelect,
}: VesselMarkerProps) {
  const locale = useLocale();
  const isCause = useFeed(({ bridgesById, nowMs }) =>
    Object.values(bridgesById).some(
      (bridge) => getCauseMmsi(bridge, nowMs) === vessel.mmsi,
    ),
  );
  const pose = useInterpolatedPose(vessel, isAnimated);
  return (
    <MarkerButton
      label={getVesselName(vessel, locale)}
      coordinates={pose}
      zIndex={isCause ? MARKER_Z_INDEXES.causeVessel : MARKER_Z_INDEXES.vessel}
      onPress={() => onSelect?.(vessel.mmsi)}
    >
      <VesselHull headingDeg={pose.headingDeg} isHighlighted={isCause} />
    </MarkerButton>
  );
});

/** A report replaces one `Vessel` object, so only that marker renders again. */
export function VesselMarkers({ onSelect }: VesselMarkersProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const vessels = useFeed(
    useShallow(({ vesselsByMmsi, nowMs }) =>
      Object.values(vesselsByMmsi).filter((vessel) =>
        isVesselVisible(vessel, nowMs),
      ),
    ),
  );
  return vessels.map((vessel) => (
    <VesselMarker
      key={vessel.mmsi}
      vessel={vessel}
      isAnimated={isFocused && !isMotionReduced}
      onSelect={onSelect}
    />
  ));
}
