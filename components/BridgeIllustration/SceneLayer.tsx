import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 150;

export type SceneLayerProps = {
  style?: ComponentProps<typeof Animated.View>["style"];
  children: ReactNode;
};

/**
 * One full-size drawing in scene units, where the deck is at y = 105 and the
 * water at y = 126. A moving part is its own layer, animated as a view.
 */
export function SceneLayer({ style, children }: SceneLayerProps) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </Animated.View>
  );
}

/** Draws `children` on the left bank, and their reflection on the right. */
export function BothBanks({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <G transform={`translate(${SCENE_WIDTH} 0) scale(-1 1)`}>{children}</G>
    </>
  );
}
