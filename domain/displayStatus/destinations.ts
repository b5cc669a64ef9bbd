import type { CatalogBridge } from "../catalog/bridges";
import { REFERENCE_DATA } from "../catalog/referenceData";
import { convertToRadians } from "../geography/distance";
import { selectApproach } from "../navigation/approach";
import { buildNavigationUrl } from "../navigation/navigationUrls";
import type { Coordinates } from "../schemas/common";
import type { DisplayDestination } from "./displayStatusSchema";

const SAMPLE_COUNT = 72;
/** About 2 km. */
const SAMPLE_RADIUS_DEGREES = 0.018;

/** Points on a circle around `center`. */
function listSamplePoints(center: Coordinates): Coordinates[] {
  const longitudeScale = 1 / Math.cos(convertToRadians(center.lat));
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_COUNT;
    return {
      lat: center.lat + SAMPLE_RADIUS_DEGREES * Math.sin(angle),
      lng:
        center.lng + SAMPLE_RADIUS_DEGREES * Math.cos(angle) * longitudeScale,
    };
  });
}

function getMeanDegrees(values: number[]): number {
  const sum = values.reduce((total, value) => total + value, 0);
  return Number((sum / values.length).toFixed(5));
}

/**
 * The centre of the surrounding points that `selectApproach` sends to
 * `approach`. It lets native code choose a bank by distance alone.
 */
function getBankPoint(
  bridge: CatalogBridge,
  approach: Coordinates,
): Coordinates {
  const points = listSamplePoints(bridge).filter((point) => {
    const { lat, lng } = selectApproach(bridge, REFERENCE_DATA, point);
    return lat === approach.lat && lng === approach.lng;
  });
  return {
    lat: getMeanDegrees(points.map(({ lat }) => lat)),
    lng: getMeanDegrees(points.map(({ lng }) => lng)),
  };
}

export function buildDestination(
  { lat, lng }: Coordinates,
  bankPoint: Coordinates = { lat, lng },
): DisplayDestination {
  return {
    lat,
    lng,
    bankPoint,
    urls: {
      apple: buildNavigationUrl("apple", "ios", { lat, lng }),
      google: buildNavigationUrl("google", "ios", { lat, lng }),
      waze: buildNavigationUrl("waze", "ios", { lat, lng }),
    },
  };
}

export function buildBridgeDestinations(
  bridge: CatalogBridge,
): DisplayDestination[] {
  if (bridge.approaches.length === 0) return [buildDestination(bridge)];
  return bridge.approaches.map((approach) =>
    buildDestination(approach, getBankPoint(bridge, approach)),
  );
}
