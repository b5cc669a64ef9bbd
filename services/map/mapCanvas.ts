import type { MapCamera, MapSize } from "@bascule/domain/map/camera";
import type { ScreenPoint } from "@bascule/domain/map/projection";
import type { Coordinates } from "@bascule/domain/schemas/common";
import {
  createContext,
  useContext,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";

export type MapCanvasProps = {
  /** The map starts here, and moves each time that this object changes. */
  camera: MapCamera;
  size: MapSize;
  /** False for a preview, which ignores gestures. */
  isInteractive: boolean;
  /** Called when a gesture or a move to `camera` ends. */
  onCameraSettled?: (camera: MapCamera) => void;
  /** Called for a press outside every marker. */
  onBackgroundPress?: () => void;
  /** Markers, rendered with the `Marker` of `useMapRenderer`. */
  children: ReactNode;
};

/** A north-up map that fills its parent and positions markers. */
export type MapCanvas = ComponentType<MapCanvasProps>;

export type MapMarkerProps = {
  /** The name for a screen reader, where the native marker hides its children from it. */
  label?: string;
  coordinates: Coordinates;
  /** The offset of the marker's centre from `coordinates`. */
  offset?: ScreenPoint;
  zIndex: number;
  onPress?: () => void;
  /** One view of a constant size: MapKit misplaces a marker that resizes. */
  children: ReactElement;
};

export type MapRenderer = {
  Marker: ComponentType<MapMarkerProps>;
  /** True when the basemap names towns and lakes itself. */
  hasToponyms: boolean;
};

export const MapRendererContext = createContext<MapRenderer | null>(null);

/** The renderer of the enclosing `MapCanvas`. */
export function useMapRenderer(): MapRenderer {
  const renderer = useContext(MapRendererContext);
  if (!renderer) throw new Error("useMapRenderer requires a MapCanvas parent");
  return renderer;
}
