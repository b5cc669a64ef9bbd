import "maplibre-gl/dist/maplibre-gl.css";

import { CENTER_BOUNDS, MAX_ZOOM, MIN_ZOOM } from "@bascule/domain/map/camera";
import maplibre from "maplibre-gl";
import { useMemo, useRef, useState } from "react";
import MapLibreMap, { Marker, type MapRef } from "react-map-gl/maplibre";
import { StyleSheet, View } from "react-native";

import { MapAttribution } from "@/components/MapAttribution";
import { useAppearance } from "@/hooks/useTheme";
import { buildBasemapStyle } from "@/services/map/basemapStyle";
import {
  MapRendererContext,
  type MapCanvasProps,
  type MapMarkerProps,
  type MapRenderer,
} from "@/services/map/mapCanvas";
import { useCameraMoves } from "@/services/map/useCameraMoves";

function BrowserMarker({
  coordinates,
  offset,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  return (
    <Marker
      latitude={coordinates.lat}
      longitude={coordinates.lng}
      offset={[offset?.x ?? 0, offset?.y ?? 0]}
      style={{ zIndex, pointerEvents: onPress ? "auto" : "none" }}
      // The children carry their own role and name.
      ref={(marker) => {
        marker?.getElement().setAttribute("role", "none");
        marker?.getElement().setAttribute("aria-label", "");
      }}
      onClick={(event) => {
        event.originalEvent.stopPropagation();
        onPress?.();
      }}
    >
      {children}
    </Marker>
  );
}

const RENDERER: MapRenderer = { Marker: BrowserMarker, hasToponyms: false };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Android limits the centre, whereas `maxBounds` here limits the whole view. */
function constrainCamera({ lng, lat }: maplibre.LngLat, zoom: number) {
  const [west, south, east, north] = CENTER_BOUNDS;
  return {
    center: new maplibre.LngLat(
      clampValue(lng, west, east),
      clampValue(lat, south, north),
    ),
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** The Android map in a browser: the same style, drawn by maplibre-gl. */
export function BrowserMapCanvas({
  camera,
  isInteractive,
  onCameraSettled,
  onBackgroundPress,
  children,
}: MapCanvasProps) {
  const appearance = useAppearance();
  // The two libraries declare the style types of different specification releases.
  const mapStyle = useMemo(
    () => buildBasemapStyle(appearance) as maplibre.StyleSpecification,
    [appearance],
  );
  const mapRef = useRef<MapRef>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [isIdle, setIsIdle] = useState(false);

  useCameraMoves(camera, isMapReady, ({ center, zoom }, duration) =>
    mapRef.current?.flyTo({ center, zoom, duration }),
  );

  return (
    <View testID="browser-map" aria-busy={!isIdle} style={styles.canvas}>
      <MapLibreMap
        ref={mapRef}
        mapLib={maplibre}
        mapStyle={mapStyle}
        initialViewState={{
          latitude: camera.center.lat,
          longitude: camera.center.lng,
          zoom: camera.zoom,
        }}
        transformConstrain={constrainCamera}
        interactive={isInteractive}
        dragRotate={false}
        touchPitch={false}
        attributionControl={false}
        onLoad={({ target }) => {
          target.touchZoomRotate.disableRotation();
          setIsMapReady(true);
        }}
        onIdle={() => setIsIdle(true)}
        onMoveStart={() => setIsIdle(false)}
        onMoveEnd={({ viewState: { latitude, longitude, zoom } }) =>
          onCameraSettled?.({ center: { lat: latitude, lng: longitude }, zoom })
        }
        onClick={onBackgroundPress}
        style={{ isolation: "isolate" }}
      >
        <MapRendererContext value={RENDERER}>{children}</MapRendererContext>
      </MapLibreMap>
      <MapAttribution basemap="bundled" />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden" },
});
