import type { MapCamera } from "@bascule/domain/map/camera";
import { CANAL_MIN_ZOOM } from "@bascule/domain/map/cameraPresets";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { Suspense } from "react";

import { useServices } from "@/context/ServicesContext";
import type { MapCanvasProps } from "@/services/map/mapCanvas";

import { BridgeMarkers } from "./BridgeMarkers";
import { UserLocationMarker } from "./UserLocationMarker";
import { VesselMarkers } from "./VesselMarkers";

type SeawayMapProps = Omit<MapCanvasProps, "children"> & {
  /** Where the map last came to rest. Pins cluster and labels move for it. */
  settledCamera: MapCamera;
  selectedBridgeIds: readonly string[];
  onSelectBridges?: (bridges: Bridge[]) => void;
  onSelectVessel?: (mmsi: string) => void;
};

/** The platform's map, with the bridges, the ships and the driver on it. */
export function SeawayMap({
  settledCamera,
  selectedBridgeIds,
  onSelectBridges,
  onSelectVessel,
  ...canvasProps
}: SeawayMapProps) {
  const { MapCanvas } = useServices();
  return (
    <Suspense>
      <MapCanvas {...canvasProps}>
        <BridgeMarkers
          camera={settledCamera}
          size={canvasProps.size}
          selectedBridgeIds={selectedBridgeIds}
          hasCallout={canvasProps.isInteractive}
          onSelect={onSelectBridges}
        />
        {/* Further out, every ship would be under one of two pins. */}
        {settledCamera.zoom >= CANAL_MIN_ZOOM && (
          <VesselMarkers onSelect={onSelectVessel} />
        )}
        <UserLocationMarker />
      </MapCanvas>
    </Suspense>
  );
}
