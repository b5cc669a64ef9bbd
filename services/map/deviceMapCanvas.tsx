import { CENTER_BOUNDS, MAX_ZOOM, MIN_ZOOM } from "@bascule/domain/map/camera";
import type { Coordinates } from "@bascule/domain/schemas/common";
import {
  Camera,
  Map as MapLibreMap,
  Marker,
  type CameraRef,
  type LngLat,
  type MarkerEvent,
} from "@maplibre/maplibre-react-native";
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, View, type NativeSyntheticEvent } from "react-native";

import { MapAttribution } from "@/components/MapAttribution";
import { useAppearance } from "@/hooks/useTheme";

import { buildBasemapStyle } from "./basemapStyle";
import {
  MapRendererContext,
  type MapCanvasProps,
  type MapMarkerProps,
  type MapRenderer,
} from "./mapCanvas";
import { findPressTarget, type PressTarget } from "./pressTargets";
import { useCameraMoves } from "./useCameraMoves";

const PressTargetsContext = createContext({
  targets: new Set<PressTarget>(),
  zoom: 0,
});

function convertToLngLat({ lng, lat }: Coordinates): LngLat {
  return [lng, lat];
}

function MapLibreMarker({
  coordinates,
  offset,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  const { targets, zoom } = useContext(PressTargetsContext);

  useEffect(() => {
    if (!onPress) return;
    const target = { coordinates, offset, onPress };
    targets.add(target);
    return () => void targets.delete(target);
  }, [targets, coordinates, offset, onPress]);

  // MapLibre gives a press to the oldest marker under it, whatever its zIndex,
  // so a ship or a label would otherwise take the press of a bridge pin.
  function handlePress(event: NativeSyntheticEvent<MarkerEvent>) {
    event.stopPropagation();
    const [lng, lat] = event.nativeEvent.lngLat;
    const target = findPressTarget(targets, { lat, lng }, zoom);
    (target?.onPress ?? onPress)?.();
  }

  return (
    <Marker
      lngLat={convertToLngLat(coordinates)}
      offset={[offset?.x ?? 0, offset?.y ?? 0]}
      style={[styles.marker, { zIndex }]}
      onPress={handlePress}
    >
      {children}
    </Marker>
  );
}

const RENDERER: MapRenderer = { Marker: MapLibreMarker, hasToponyms: false };

/** Android's map: MapLibre with the bundled basemap. iOS has its own file. */
export function DeviceMapCanvas({
  camera,
  isInteractive,
  onCameraSettled,
  onBackgroundPress,
  children,
}: MapCanvasProps) {
  const appearance = useAppearance();
  // Given an object, the library serialises the whole basemap on each render.
  const mapStyle = useMemo(
    () => JSON.stringify(buildBasemapStyle(appearance)),
    [appearance],
  );
  const cameraRef = useRef<CameraRef>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [initialViewState] = useState({
    center: convertToLngLat(camera.center),
    zoom: camera.zoom,
  });
  const [pressTargets, setPressTargets] = useState({
    targets: new Set<PressTarget>(),
    zoom: camera.zoom,
  });

  useCameraMoves(camera, isMapReady, ({ center, zoom }, duration) =>
    cameraRef.current?.flyTo({
      center: convertToLngLat(center),
      zoom,
      duration,
    }),
  );

  return (
    <View style={styles.canvas}>
      <MapLibreMap
        mapStyle={mapStyle}
        // A SurfaceView ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        dragPan={isInteractive}
        touchZoom={isInteractive}
        onDidFinishLoadingMap={() => setIsMapReady(true)}
        onPress={onBackgroundPress}
        onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
          setPressTargets(({ targets }) => ({ targets, zoom }));
          onCameraSettled?.({
            center: { lng: center[0], lat: center[1] },
            zoom,
          });
        }}
      >
        <Camera
          ref={cameraRef}
          initialViewState={initialViewState}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          maxBounds={CENTER_BOUNDS}
        />
        <MapRendererContext value={RENDERER}>
          <PressTargetsContext value={pressTargets}>
            {children}
          </PressTargetsContext>
        </MapRendererContext>
      </MapLibreMap>
      <MapAttribution basemap="bundled" />
    </View>
  );
}

const styles = StyleSheet.create({
  // MapLibre lets markers draw outside its own bounds.
  canvas: { flex: 1, overflow: "hidden" },
  marker: { position: "absolute" },
});
