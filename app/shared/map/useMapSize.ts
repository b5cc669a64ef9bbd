import type { MapSize } from "@bascule/domain/map/camera";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The size of the view that receives `onLayout`; `estimate` until it has one. */
export function useMapSize(estimate: MapSize) {
  const [size, setSize] = useState(estimate);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A hidden screen can report an empty layout.
    if (width === 0 || (width === size.width && height === size.height)) return;
    setSize({ width, height });
  }
  return { size, onLayout };
}
