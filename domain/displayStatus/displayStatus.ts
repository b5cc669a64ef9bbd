import { CATALOG_BRIDGES } from "../catalog/bridges";
import { FIXED_CROSSINGS } from "../catalog/fixedCrossings";
import { getStaleTimeMs } from "../display/freshness";
import {
  PALETTES,
  STATUS_SYMBOL_NAMES,
  type Palette,
} from "../display/palette";
import { BRIDGE_LIST_MESSAGES } from "../messages/bridgeListMessages";
import { CROSSING_MESSAGES } from "../messages/crossingMessages";
import { DISPLAY_MESSAGES } from "../messages/displayMessages";
import { NAVIGATION_MESSAGES } from "../messages/navigationMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import {
  APP_SCHEME,
  NEAREST_DEEP_LINK,
  getBridgeDeepLink,
} from "../navigation/deepLinks";
import type { Locale } from "../schemas/common";
import { buildBridgeDestinations, buildDestination } from "./destinations";
import { buildDisplayForms, type DisplayStatusInput } from "./displayForms";
import type {
  DisplayBridge,
  DisplayCrossing,
  DisplayLabels,
  DisplayPalette,
  DisplayStatus,
} from "./displayStatusSchema";
import { buildTimedText } from "./timedText";

const NEARBY_RADIUS_METERS = 25_000;
const NEARBY_RADIUS_LABELS = { km: "25\u00A0km", mi: "15\u00A0mi" };

const CATALOG_ENTRIES = CATALOG_BRIDGES.map((catalogBridge) => ({
  ...catalogBridge,
  destinations: buildBridgeDestinations(catalogBridge),
}));

function buildPalette(palette: Palette): DisplayPalette {
  const { background, border, textPrimary, textSecondary, accent, status } =
    palette;
  return { background, border, textPrimary, textSecondary, accent, status };
}

function buildLabels(locale: Locale, updatedAtMs: number): DisplayLabels {
  const { widget, car, nothingWithin } = DISPLAY_MESSAGES[locale];
  const { offlineBanner } = BRIDGE_LIST_MESSAGES[locale];
  return {
    widget,
    car: {
      ...car,
      navigate: NAVIGATION_MESSAGES[locale].navigate,
      nothingNearby: {
        km: nothingWithin(NEARBY_RADIUS_LABELS.km),
        mi: nothingWithin(NEARBY_RADIUS_LABELS.mi),
      },
      offline: buildTimedText(updatedAtMs, "date_and_time", offlineBanner),
    },
  };
}

function buildBridges(input: DisplayStatusInput): DisplayBridge[] {
  const { railOnly } = STATUS_MESSAGES[input.locale];
  return CATALOG_ENTRIES.flatMap(({ id, traffic, destinations }) => {
    const bridge = input.bridges.find((candidate) => candidate.id === id);
    if (!bridge) return [];
    return {
      id,
      name: bridge.names[input.locale],
      lat: bridge.lat,
      lng: bridge.lng,
      note: traffic === "rail_only" ? railOnly : null,
      destinations,
      url: getBridgeDeepLink(id),
      staleAtMs: getStaleTimeMs(bridge),
      forms: buildDisplayForms(bridge, input),
    };
  });
}

function buildFixedCrossings(locale: Locale): DisplayCrossing[] {
  return FIXED_CROSSINGS.map(({ id, names, lat, lng }) => ({
    id,
    name: names[locale],
    lat,
    lng,
    note: CROSSING_MESSAGES[locale].neverLifts,
    destinations: [buildDestination({ lat, lng })],
  }));
}

/**
 * The document that widgets and car displays show. It holds every later form
 * of each bridge, so it stays correct however long it is cached.
 */
export function buildDisplayStatus(input: DisplayStatusInput): DisplayStatus {
  const { bridges, locale } = input;
  const updatedAtMs = Math.max(
    0,
    ...bridges.map(({ updatedAt }) => Date.parse(updatedAt)),
  );
  return {
    locale,
    updatedAtMs,
    nearbyRadiusMeters: NEARBY_RADIUS_METERS,
    urls: { home: `${APP_SCHEME}://`, nearest: NEAREST_DEEP_LINK },
    symbolNames: STATUS_SYMBOL_NAMES,
    palettes: {
      light: buildPalette(PALETTES.light),
      dark: buildPalette(PALETTES.dark),
    },
    labels: buildLabels(locale, updatedAtMs),
    bridges: buildBridges(input),
    fixedCrossings: buildFixedCrossings(locale),
  };
}
