import {
  interpolatePose,
  type VesselPose,
} from "@bascule/domain/map/vesselPose";
import { useEffect, useRef, useState } from "react";

const STEP_COUNT = 40;
const STEP_INTERVAL_MS = 50;

/**
 * Moves to each new `target` over 2 seconds. It never extrapolates, so a ship
 * is not drawn past a bridge before it has reported passing.
 */
export function useInterpolatedPose(
  target: VesselPose,
  isAnimated: boolean,
): VesselPose {
  const { lat, lng, headingDeg } = target;
  const [pose, setPose] = useState<VesselPose>({ lat, lng, headingDeg });
  const hasArrived =
    pose.lat === lat && pose.lng === lng && pose.headingDeg === headingDeg;
  if (!isAnimated && !hasArrived) setPose({ lat, lng, headingDeg });

  // React 19.2 never updates a `useEffectEvent` inside a `memo` component.
  const poseRef = useRef(pose);
  useEffect(() => {
    poseRef.current = pose;
  }, [pose]);

  useEffect(() => {
    if (hasArrived) return;
    const startPose = poseRef.current;
    const endPose = { lat, lng, headingDeg };
    let stepIndex = 0;
    const timer = setInterval(() => {
      stepIndex += 1;
      setPose(
        stepIndex >= STEP_COUNT
          ? endPose
          : interpolatePose(startPose, endPose, stepIndex / STEP_COUNT),
      );
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lat, lng, headingDeg, hasArrived]);

  return pose;
}
