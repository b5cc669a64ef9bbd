import type { MapCamera } from "@bascule/domain/map/camera";
import { useEffect, useEffectEvent, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

const MOVE_DURATION_MS = 700;

/**
 * Calls `moveCamera` for each `camera` after the first. The native maps drop a
 * command that arrives before `isMapReady`, so the latest one waits for it.
 */
export function useCameraMoves(
  camera: MapCamera,
  isMapReady: boolean,
  moveCamera: (camera: MapCamera, durationMs: number) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const appliedCameraRef = useRef(camera);
  const applyCamera = useEffectEvent(() =>
    moveCamera(camera, isMotionReduced ? 0 : MOVE_DURATION_MS),
  );
  useEffect(() => {
    if (!isMapReady || camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    applyCamera();
  }, [camera, isMapReady]);
}
