import { CHANNELS } from "@bascule/domain/catalog/channels";
import type { Appearance } from "@bascule/domain/display/palette";
import { MAX_ZOOM } from "@bascule/domain/map/camera";
import type {
  LayerSpecification,
  LineLayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from "@maplibre/maplibre-react-native";
import type { GeoJSON } from "geojson";

import borders from "@/assets/basemap/borders.json";
import crossings from "@/assets/basemap/crossings.json";
import rivers from "@/assets/basemap/rivers.json";
import roads from "@/assets/basemap/roads.json";
import urban from "@/assets/basemap/urban.json";
import water from "@/assets/basemap/water.json";
import { MAP_COLORS } from "@/constants/mapColors";

type LinePaint = NonNullable<LineLayerSpecification["paint"]>;
type ZoomStop = [zoom: number, value: number];

const CHANNEL_LINES: GeoJSON = {
  type: "FeatureCollection",
  features: CHANNELS.map(({ upboundWaypoints }) => ({
    type: "Feature",
    properties: {},
    geometry: {
      type: "LineString",
      coordinates: upboundWaypoints.map(({ lat, lng }) => [lng, lat]),
    },
  })),
};

/** TypeScript infers `string` for the `type` fields of an imported JSON file. */
function buildSource(data: object): SourceSpecification {
  return { type: "geojson", data: data as GeoJSON };
}

/** A value that grows from `first` to `last` like a distance on the ground. */
function scaleWithZoom(
  first: ZoomStop,
  last: ZoomStop,
): NonNullable<LinePaint["line-width"]> {
  return ["interpolate", ["exponential", 1.5], ["zoom"], ...first, ...last];
}

function buildLineLayer(
  id: string,
  source: string,
  paint: LinePaint,
): LineLayerSpecification {
  const layout = { "line-cap": "round", "line-join": "round" } as const;
  return { id, type: "line", source, layout, paint };
}

type RoadStyle = {
  kind: "freeway" | "road";
  color: string;
  minZoom: number;
  maxWidth: number;
};

function buildRoadLayer(
  id: string,
  source: string,
  { kind, color, minZoom, maxWidth }: RoadStyle,
): LineLayerSpecification {
  return {
    ...buildLineLayer(id, source, {
      "line-color": color,
      "line-width": scaleWithZoom([minZoom, 0.6], [MAX_ZOOM, maxWidth]),
      "line-opacity": scaleWithZoom([minZoom, 0], [minZoom + 1.5, 1]),
    }),
    filter: ["==", ["get", "kind"], kind],
    minzoom: minZoom,
  };
}

function buildLayers(appearance: Appearance): LayerSpecification[] {
  const colors = MAP_COLORS[appearance];
  const road: RoadStyle = {
    kind: "road",
    color: colors.road,
    minZoom: 7.5,
    maxWidth: 4,
  };
  const freeway: RoadStyle = {
    kind: "freeway",
    color: colors.freeway,
    minZoom: 3,
    maxWidth: 6,
  };
  return [
    {
      id: "land",
      type: "background",
      paint: { "background-color": colors.land },
    },
    {
      id: "urban",
      type: "fill",
      source: "urban",
      // The outlines are too coarse for a close view.
      paint: {
        "fill-color": colors.urban,
        "fill-opacity": scaleWithZoom([9.5, 1], [11.5, 0]),
      },
    },
    {
      id: "water",
      type: "fill",
      source: "water",
      paint: { "fill-color": colors.water },
    },
    buildLineLayer("rivers", "rivers", {
      "line-color": colors.water,
      "line-width": scaleWithZoom([5, 1], [MAX_ZOOM, 48]),
    }),
    buildLineLayer("borders", "borders", {
      "line-color": colors.border,
      "line-dasharray": [3, 3],
    }),
    buildRoadLayer("roads", "roads", road),
    // The channel covers the ordinary roads, so only a real crossing spans it.
    buildLineLayer("channels", "channels", {
      // Each end fades into the lake or river that it opens onto.
      "line-gradient": [
        "interpolate",
        ["linear"],
        ["line-progress"],
        0,
        colors.water,
        0.05,
        colors.channel,
        0.97,
        colors.channel,
        1,
        colors.water,
      ],
      "line-width": scaleWithZoom([5, 2], [MAX_ZOOM, 28]),
    }),
    {
      ...buildLineLayer("railways", "crossings", {
        "line-color": colors.border,
        "line-width": 2,
        "line-dasharray": [2, 2],
      }),
      filter: ["==", ["get", "kind"], "rail"],
      minzoom: 10,
    },
    buildRoadLayer("crossing-roads", "crossings", road),
    buildRoadLayer("freeways", "roads", freeway),
    buildRoadLayer("crossing-freeways", "crossings", freeway),
  ];
}

/**
 * The bundled basemap. It makes no request, and so has no text: a symbol layer
 * needs a glyph server. Town and lake names are markers.
 */
export function buildBasemapStyle(appearance: Appearance): StyleSpecification {
  return {
    version: 8,
    sources: {
      borders: buildSource(borders),
      channels: { type: "geojson", data: CHANNEL_LINES, lineMetrics: true },
      crossings: buildSource(crossings),
      rivers: buildSource(rivers),
      roads: buildSource(roads),
      urban: buildSource(urban),
      water: buildSource(water),
    },
    layers: buildLayers(appearance),
  };
}
