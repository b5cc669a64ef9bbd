// Rebuilds assets/basemap/. See docs/map.md for the prerequisites.
// Usage: npx tsx dev/basemap/buildBasemap.ts SHAPEFILE_DIRECTORY
import type { FeatureCollection, LineString } from "geojson";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  alignRoadsWithCrossings,
  type Road,
  type RoadKind,
} from "@/dev/basemap/crossingRoads";

/** Wide enough to fill a screen at the minimum zoom from any allowed centre. */
const OVERVIEW_BOX = "bbox=-90,32,-63,56";
const SEAWAY_BOX = "bbox=-81.5,41.8,-72,47";
const WELLAND_BOX = "bbox=-80.1,42.4,-78.5,43.95";
const MONTREAL_BOX = "bbox=-74.7,44.75,-73,46";
const OUTPUT_OPTIONS = "format=geojson geojson-type=FeatureCollection";

const [shapefileArgument] = process.argv.slice(2);
if (!shapefileArgument) throw new Error("SHAPEFILE_DIRECTORY is required");
const shapefileDirectory = path.resolve(shapefileArgument);
const outputDirectory = path.resolve(__dirname, "../../assets/basemap");
const workDirectory = mkdtempSync(path.join(tmpdir(), "basemap-"));

const getShorelinePath = (name: string) =>
  JSON.stringify(`${shapefileDirectory}/gshhs/${name}.shp`);
const getNaturalEarthPath = (name: string) =>
  JSON.stringify(`${shapefileDirectory}/natural_earth/${name}.shp`);

/** Runs the mapshaper `commands` and writes the result to `fileName`. */
function runMapshaper(fileName: string, commands: string): void {
  const output = `-o "${fileName}" ${OUTPUT_OPTIONS} precision=0.0001 force`;
  const commandFile = path.join(workDirectory, "commands.txt");
  writeFileSync(commandFile, `mapshaper ${commands} ${output}`);
  execFileSync("mapshaper", ["-run", commandFile], {
    cwd: workDirectory,
    stdio: "inherit",
  });
}

function buildLayer(layerName: string, commands: string): void {
  runMapshaper(path.join(outputDirectory, `${layerName}.json`), commands);
}

function mergeFiles(...fileNames: string[]): string {
  return `-i ${fileNames.join(" ")} combine-files -merge-layers force`;
}

function buildWater(): void {
  runMapshaper(
    "islands.json",
    `-i ${getShorelinePath("f/GSHHS_f_L3")} -clip ${OVERVIEW_BOX} -filter "this.area > 2e5"`,
  );
  runMapshaper(
    "lakes.json",
    `-i ${getShorelinePath("f/GSHHS_f_L2")} -clip ${OVERVIEW_BOX}
     -filter "this.area > 6e8 || (this.area > 4e7 && Math.abs(this.centroidY - 44) < 2.2)"
     -erase islands.json`,
  );
  runMapshaper(
    "far.json",
    `-i lakes.json -erase ${SEAWAY_BOX} -simplify dp interval=900 -filter-islands min-area=20km2`,
  );
  runMapshaper(
    "near.json",
    `-i lakes.json -clip ${SEAWAY_BOX} -simplify dp interval=50`,
  );
  runMapshaper("west.json", "-i near.json -clip bbox=-90,32,-75.2,56");
  // Around Montréal, the source lies about 1.2 km north of the bridges.
  runMapshaper(
    "east.json",
    "-i near.json -clip bbox=-75.2,32,-63,56 -affine shift=0,-0.011",
  );
  runMapshaper(
    "ocean.json",
    `-rectangle ${OVERVIEW_BOX} -erase ${getShorelinePath("i/GSHHS_i_L1")}
     -simplify dp interval=2500 -filter-islands min-area=40km2`,
  );
  buildLayer(
    "water",
    `${mergeFiles("far.json", "west.json", "east.json", "ocean.json")} -dissolve2`,
  );
}

function readRoads(fileName: string): Road[] {
  const { features }: FeatureCollection<LineString, { kind: RoadKind }> =
    JSON.parse(readFileSync(path.join(workDirectory, fileName), "utf8"));
  return features.map(({ properties, geometry }) => ({
    kind: properties.kind,
    points: geometry.coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng })),
  }));
}

function writeRoads(fileName: string, roads: Road[]): void {
  const features = roads.map(({ kind, points }) => ({
    type: "Feature",
    properties: { kind },
    geometry: {
      type: "LineString",
      coordinates: points.map(({ lat, lng }) => [lng, lat]),
    },
  }));
  writeFileSync(
    path.join(workDirectory, fileName),
    JSON.stringify({ type: "FeatureCollection", features }),
  );
}

function buildRoads(): void {
  runMapshaper(
    "all.json",
    `-i ${getNaturalEarthPath("cultural/ne_10m_roads_north_america")} -clip ${OVERVIEW_BOX}
     -filter "!/Ferry|Unpaved/.test(type)"
     -each "kind = /Freeway|Tollway/.test(type) ? 'freeway' : 'road'"`,
  );
  runMapshaper("welland.json", `-i all.json -clip ${WELLAND_BOX}`);
  runMapshaper("montreal.json", `-i all.json -clip ${MONTREAL_BOX}`);
  runMapshaper(
    "local.json",
    `${mergeFiles("welland.json", "montreal.json")} -simplify dp interval=40 -explode -filter remove-empty`,
  );
  const { crossingRoads, nearbyRoads, otherRoads } = alignRoadsWithCrossings(
    readRoads("local.json"),
  );
  writeRoads("crossings.json", crossingRoads);
  writeRoads("nearby.json", nearbyRoads);
  writeRoads("aligned.json", otherRoads);
  buildLayer("crossings", "-i crossings.json");

  // The two sources disagree on the shore, which leaves some roads in the water.
  runMapshaper(
    "minor.json",
    `-i aligned.json -filter "kind == 'road'" -erase "${outputDirectory}/water.json"`,
  );
  runMapshaper("major.json", `-i aligned.json -filter "kind == 'freeway'"`);
  runMapshaper(
    "distant.json",
    `-i all.json -filter "kind == 'freeway' && scalerank <= 4"
     -erase ${WELLAND_BOX} -erase ${MONTREAL_BOX} -dissolve kind -simplify dp interval=1200`,
  );
  buildLayer(
    "roads",
    `${mergeFiles("nearby.json", "minor.json", "major.json", "distant.json")} -dissolve kind`,
  );
}

function buildLandFeatures(): void {
  buildLayer(
    "urban",
    `-i ${getNaturalEarthPath("cultural/ne_10m_urban_areas")} -clip ${SEAWAY_BOX}
     -dissolve -simplify dp interval=200`,
  );
  buildLayer(
    "borders",
    `-i ${getNaturalEarthPath("cultural/ne_10m_admin_0_boundary_lines_land")}
     -clip ${OVERVIEW_BOX} -dissolve -simplify dp interval=150`,
  );
  buildLayer(
    "rivers",
    `-i ${getNaturalEarthPath("physical/ne_10m_rivers_lake_centerlines")}
     -filter "name == 'Niagara'" -dissolve`,
  );
}

try {
  buildWater();
  buildRoads();
  buildLandFeatures();
} finally {
  rmSync(workDirectory, { recursive: true });
}
