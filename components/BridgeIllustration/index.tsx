import type {
  BridgeStatus,
  ClosurePhase,
  ClosureReason,
} from "@bascule/domain/schemas/bridge";
import type { BridgeReference } from "@bascule/domain/schemas/referenceData";
import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/hooks/useTheme";

import { Approaches } from "./Approaches";
import { BasculeSpan } from "./BasculeSpan";
import { SCENE_HEIGHT, SCENE_WIDTH } from "./SceneLayer";
import { getScenePose } from "./scenePose";
import { Backdrop, NearWater } from "./Scenery";
import { Ship } from "./Ship";
import { Traffic } from "./Traffic";
import { VerticalLiftSpan } from "./VerticalLiftSpan";

export type BridgeIllustrationProps = {
  mechanism: BridgeReference["mechanism"];
  isRailOnly: boolean;
  status: BridgeStatus;
  closurePhase: ClosurePhase | null;
  closureReason: ClosureReason | null;
};

const SPANS = { bascule: BasculeSpan, vertical_lift: VerticalLiftSpan };

const MOVEMENT_TIMING = {
  duration: 1000,
  easing: Easing.inOut(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

function useAnimatedValue(initialValue: number, targetValue: number) {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(targetValue, MOVEMENT_TIMING));
  }, [value, targetValue]);
  return value;
}

/** Memoised, so that the clock's ticks do not redraw it. */
export const BridgeIllustration = memo(function BridgeIllustration({
  mechanism,
  isRailOnly,
  status,
  closurePhase,
  closureReason,
}: BridgeIllustrationProps) {
  const statusColor = useTheme().status[status].fill;
  const pose = getScenePose(status, closurePhase, closureReason);
  // A moving span enters from where its phase began, which shows its direction.
  const startFraction =
    closurePhase === "raising" ? 0 : Math.ceil(pose.liftFraction);
  const liftFraction = useAnimatedValue(startFraction, pose.liftFraction);
  const proximity = useAnimatedValue(
    pose.shipProximity * 0.7,
    pose.shipProximity,
  );
  const Span = SPANS[mechanism];
  return (
    <View
      aria-hidden
      style={[
        styles.scene,
        styles[mechanism],
        status === "unknown" && styles.faded,
      ]}
    >
      <Backdrop shoreColor={statusColor} />
      <Ship proximity={proximity} />
      <Approaches signalColor={statusColor} />
      <Traffic state={pose.traffic} isRailOnly={isRailOnly} />
      <Span liftFraction={liftFraction} />
      <NearWater />
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { width: "100%", aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
  // Leaves need less sky than towers do.
  bascule: { marginTop: "-5%" },
  vertical_lift: { marginTop: "1%" },
  faded: { opacity: 0.35 },
});
