import { Text } from "react-native";

import {
  useMapRenderer,
  type MapCanvasProps,
  type MapMarkerProps,
} from "@/services/map/mapCanvas";

export const TEST_CENTER = { lat: 43.19, lng: -79.2 };

export const CANVAS_PROPS: MapCanvasProps = {
  camera: { center: TEST_CENTER, zoom: 12 },
  size: { width: 390, height: 640 },
  isInteractive: true,
  children: null,
};

/** A marker of the enclosing canvas, at `TEST_CENTER` by default. */
export function TestMarker(props: Partial<MapMarkerProps>) {
  const { Marker } = useMapRenderer();
  return (
    <Marker coordinates={TEST_CENTER} zIndex={1} {...props}>
      <Text>Marker</Text>
    </Marker>
  );
}
