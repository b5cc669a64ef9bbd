import { View } from "react-native";

import { useMapRenderer, type MapMarkerProps } from "@/services/map/mapCanvas";

type MarkerButtonProps = MapMarkerProps & { label: string };

/**
 * A marker that a screen reader can name and activate. The map reports touches:
 * a `Pressable` inside a MapLibre marker misses most of them on Android.
 */
export function MarkerButton({
  label,
  children,
  ...markerProps
}: MarkerButtonProps) {
  const { Marker } = useMapRenderer();
  return (
    <Marker {...markerProps} label={label}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={markerProps.onPress}
      >
        {children}
      </View>
    </Marker>
  );
}
