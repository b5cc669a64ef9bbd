import type { Locale } from "../schemas/common";
import type { Units } from "../schemas/preferences";

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_NAUTICAL_MILE = 1852;
const SHORT_DISTANCE_STEP = 10;
const MAX_SHORT_DISTANCE = 990;
const MAX_VALUE_WITH_DECIMAL = 10;

const UNIT_SYSTEMS = {
  km: { longMeters: METERS_PER_KILOMETER, shortMeters: 1 },
  mi: { longMeters: METERS_PER_MILE, shortMeters: METERS_PER_FOOT },
};

const UNIT_LABELS = {
  en: {
    km: { long: "km", short: "m", speed: "km/h" },
    mi: { long: "mi", short: "ft", speed: "mph" },
  },
  fr: {
    km: { long: "km", short: "m", speed: "km/h" },
    mi: { long: "mi", short: "pi", speed: "mi/h" },
  },
  es: {
    km: { long: "km", short: "m", speed: "km/h" },
    mi: { long: "mi", short: "pies", speed: "mi/h" },
  },
};

/** One decimal below 10, none from there on. */
function formatMeasure(value: number, locale: Locale): string {
  return value.toLocaleString(locale, {
    maximumFractionDigits: value < MAX_VALUE_WITH_DECIMAL ? 1 : 0,
  });
}

/** "230 m", "2.9 km", "750 ft" or "18 mi". */
export function formatDistance(
  distanceMeters: number,
  units: Units,
  locale: Locale,
): string {
  const { longMeters, shortMeters } = UNIT_SYSTEMS[units];
  const labels = UNIT_LABELS[locale][units];
  const shortDistance =
    Math.round(distanceMeters / shortMeters / SHORT_DISTANCE_STEP) *
    SHORT_DISTANCE_STEP;
  return shortDistance <= MAX_SHORT_DISTANCE
    ? `${shortDistance} ${labels.short}`
    : `${formatMeasure(distanceMeters / longMeters, locale)} ${labels.long}`;
}

/** "9.6 km/h" or "6 mph". */
export function formatSpeed(
  speedKn: number,
  units: Units,
  locale: Locale,
): string {
  const speed =
    (speedKn * METERS_PER_NAUTICAL_MILE) / UNIT_SYSTEMS[units].longMeters;
  return `${formatMeasure(speed, locale)} ${UNIT_LABELS[locale][units].speed}`;
}
