import { useEffect } from "react";
import { Pressable, View } from "react-native";

import {
  MapRendererContext,
  type MapCanvasProps,
  type MapMarkerProps,
  type MapRenderer,
} from "@/services/map/mapCanvas";

function InertMarker({ onPress, children }: MapMarkerProps) {
  return (
    <Pressable accessible={false} onPress={onPress}>
      {children}
    </Pressable>
  );
}

const RENDERER: MapRenderer = { Marker: InertMarker, hasToponyms: false };

/** The map for Jest: it lists the markers, and each camera move ends at once. */
export function InertMapCanvas({
  camera,
  onCameraSettled,
  onBackgroundPress,
  children,
}: MapCanvasProps) {
  useEffect(() => onCameraSettled?.(camera), [camera, onCameraSettled]);
  return (
    <View>
      <Pressable testID="map-background" onPress={onBackgroundPress} />
      <MapRendererContext value={RENDERER}>{children}</MapRendererContext>
    </View>
  );
}
