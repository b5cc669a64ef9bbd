import { isWithinCenterBounds } from "@bascule/domain/map/camera";
import {
  findNearbyCanal,
  getDriverCamera,
  getNearestBridgeDistanceMeters,
  getSystemCamera,
} from "@bascule/domain/map/cameraPresets";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { useDeviceLocation } from "@/context/LocationContext";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import type { LocationPermission } from "@/services/location/locationService";

import type { MapCameraControls } from "./useMapCamera";

/** Why the map does not show the driver beside a bridge. */
export type LocationNotice =
  | { kind: "denied" }
  | { kind: "unavailable" }
  | { kind: "far"; distanceMeters: number };

/** Asks for the location when the map first opens, and updates it on each return. */
export function useMapLocation({
  viewport,
  moveCamera,
  suggestCamera,
}: MapCameraControls) {
  const requestPosition = useDeviceLocation((state) => state.requestPosition);
  const refresh = useDeviceLocation((state) => state.refresh);
  const isFocused = useIsFocused();
  const [notice, setNotice] = useState<LocationNotice | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  async function readPosition() {
    const { permission, position } = await requestPosition();
    if (position === null) {
      setNotice({ kind: permission === "granted" ? "unavailable" : "denied" });
    } else if (findNearbyCanal(position) === null) {
      setNotice({
        kind: "far",
        distanceMeters: getNearestBridgeDistanceMeters(position),
      });
    } else {
      setNotice(null);
    }
    return position;
  }

  async function updatePosition({
    permission,
  }: {
    permission: LocationPermission;
  }) {
    // Android would show a refused prompt again.
    if (permission === "denied") {
      setNotice({ kind: "denied" });
      return;
    }
    const position = await readPosition();
    if (position && findNearbyCanal(position)) {
      suggestCamera(getDriverCamera(position, viewport));
    }
  }

  async function centerOnDriver() {
    setIsLocating(true);
    const position = await readPosition();
    setIsLocating(false);
    if (position === null) return;
    moveCamera(
      isWithinCenterBounds(position)
        ? getDriverCamera(position, viewport)
        : getSystemCamera(viewport),
    );
  }

  const handleFocus = useEffectEvent(() => void refresh().then(updatePosition));
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
  useForegroundEffect(() => {
    if (isFocused) void refresh().then(updatePosition);
  });

  return {
    notice,
    isLocating,
    centerOnDriver: () => void centerOnDriver(),
    dismissNotice: () => setNotice(null),
  };
}
