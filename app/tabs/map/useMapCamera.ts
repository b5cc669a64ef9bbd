import type {
  MapCamera,
  MapSize,
  MapViewport,
} from "@bascule/domain/map/camera";
import {
  findNearbyCanal,
  getDriverCamera,
  getSystemCamera,
} from "@bascule/domain/map/cameraPresets";
import { useMemo, useState } from "react";

import { useDeviceLocation } from "@/context/LocationContext";

/** Room for a banner, the attribution, and half a pin with its label. */
const PADDING = { top: 84, bottom: 56, horizontal: 56 };

export function useMapCamera(size: MapSize) {
  const viewport: MapViewport = useMemo(
    () => ({ ...size, padding: PADDING }),
    [size],
  );
  const position = useDeviceLocation((state) => state.position);
  const [initialPosition] = useState(position);
  const initialCamera = useMemo(
    () =>
      initialPosition && findNearbyCanal(initialPosition)
        ? getDriverCamera(initialPosition, viewport)
        : getSystemCamera(viewport),
    [initialPosition, viewport],
  );
  const [requestedCamera, setRequestedCamera] = useState<MapCamera | null>(
    null,
  );
  const [settledCamera, setSettledCamera] = useState<MapCamera | null>(null);

  const camera = requestedCamera ?? initialCamera;

  return {
    viewport,
    camera,
    // A map does not report the camera that it starts with.
    settledCamera: settledCamera ?? camera,
    setSettledCamera,
    moveCamera: (next: MapCamera) => setRequestedCamera(next),
    /** Moves only if nothing has moved the camera yet. */
    suggestCamera: (next: MapCamera) =>
      setRequestedCamera((current) => current ?? next),
  };
}

export type MapCameraControls = ReturnType<typeof useMapCamera>;
