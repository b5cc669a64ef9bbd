import {
  convertCameraToRegion,
  convertRegionToCamera,
} from "@bascule/domain/map/coordinateRegion";
import { SECOND_MS } from "@bascule/domain/time/durations";
import { createContext, useContext, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import MapView, { Marker } from "react-native-maps";

import { MapAttribution } from "@/components/MapAttribution";

import {
  MapRendererContext,
  type MapCanvasProps,
  type MapMarkerProps,
  type MapRenderer,
} from "./mapCanvas";
import { useCameraMoves } from "./useCameraMoves";

/**
 * The map's tap recogniser also reports a tap on a marker, once it has ruled
 * out a double tap.
 */
const REPEATED_PRESS_WINDOW_MS = 0.6 * SECOND_MS;

const MarkerPressContext = createContext(() => {});

const VoiceOverContext = createContext(false);

function useIsVoiceOverOn(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener(
      "screenReaderChanged",
      setIsOn,
    );
    return () => subscription.remove();
  }, []);
  return isOn;
}

function AppleMarker({
  coordinates,
  offset,
  zIndex,
  label,
  onPress,
  children,
}: MapMarkerProps) {
  const recordMarkerPress = useContext(MarkerPressContext);
  // VoiceOver reads a marker's title, not its children. A title also opens the
  // library's callout on a press, and only a new marker can lose its title.
  const isVoiceOverOn = useContext(VoiceOverContext);
  return (
    <Marker
      key={String(isVoiceOverOn)}
      title={isVoiceOverOn ? label : undefined}
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
      centerOffset={offset}
      zIndex={zIndex}
      stopPropagation
      onPress={() => {
        recordMarkerPress();
        onPress?.();
      }}
    >
      {/* A marker with no native child is drawn as MapKit's default pin. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

const RENDERER: MapRenderer = { Marker: AppleMarker, hasToponyms: true };

/** Apple's map. It follows the system's appearance by itself. */
export function DeviceMapCanvas({
  camera,
  size,
  isInteractive,
  onCameraSettled,
  onBackgroundPress,
  children,
}: MapCanvasProps) {
  const isVoiceOverOn = useIsVoiceOverOn();
  const mapRef = useRef<MapView>(null);
  const markerPressedAtMsRef = useRef(-Infinity);
  const [isMapReady, setIsMapReady] = useState(false);
  const [initialRegion] = useState(() => convertCameraToRegion(camera, size));
  const [recordMarkerPress] = useState(() => () => {
    markerPressedAtMsRef.current = performance.now();
  });

  useCameraMoves(camera, isMapReady, (nextCamera, durationMs) =>
    mapRef.current?.animateToRegion(
      convertCameraToRegion(nextCamera, size),
      durationMs,
    ),
  );

  function handlePress() {
    const elapsedMs = performance.now() - markerPressedAtMsRef.current;
    if (elapsedMs > REPEATED_PRESS_WINDOW_MS) onBackgroundPress?.();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapType="mutedStandard"
        showsPointsOfInterests={false}
        showsCompass={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={() => setIsMapReady(true)}
        onPress={handlePress}
        onRegionChangeComplete={(region) =>
          onCameraSettled?.(convertRegionToCamera(region, size))
        }
      >
        <MapRendererContext value={RENDERER}>
          <MarkerPressContext value={recordMarkerPress}>
            <VoiceOverContext value={isVoiceOverOn}>
              {children}
            </VoiceOverContext>
          </MarkerPressContext>
        </MapRendererContext>
      </MapView>
      <MapAttribution basemap="apple" />
    </View>
  );
}
