import { MAP_MESSAGES } from "@bascule/domain/messages/mapMessages";

import { UserLocationDot } from "@/components/UserLocationDot";
import { useDeviceLocation } from "@/context/LocationContext";
import { useMessages } from "@/hooks/useMessages";
import { useMapRenderer } from "@/services/map/mapCanvas";

import { MARKER_Z_INDEXES } from "./markerOrder";

export function UserLocationMarker() {
  const { Marker } = useMapRenderer();
  const { yourLocation } = useMessages(MAP_MESSAGES);
  const position = useDeviceLocation((state) => state.position);
  if (position === null) return null;
  return (
    <Marker coordinates={position} zIndex={MARKER_Z_INDEXES.userLocation}>
      <UserLocationDot label={yourLocation} />
    </Marker>
  );
}
