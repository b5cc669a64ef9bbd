import type { VesselType } from "@bascule/domain/schemas/vessel";
import type {
  PositionReport,
  VesselIdentity,
} from "@bascule/domain/vessels/vesselReports";
import type { AisDecode } from "ggencoder";

const MIN_SHIP_MMSI = 200_000_000;
const MAX_SHIP_MMSI = 799_999_999;

// These values, and larger ones, mean "not available".
const UNAVAILABLE_SPEED_KN = 102.3;
const UNAVAILABLE_ANGLE_DEG = 360;

/** At anchor, moored and aground. */
const MOORED_STATUS_CODES = [1, 5, 6];

/** About one metre, which keeps `vessel.moved` small. */
const COORDINATE_DECIMAL_COUNT = 5;

/**
 * The supported message types, with the payload characters up to the last field
 * that is used. The decoder reads the missing bits of a shorter payload as 0.
 */
const MIN_PAYLOAD_LENGTHS: Record<number, number> = {
  1: 23,
  2: 23,
  3: 23,
  5: 40,
  18: 23,
  19: 46,
  24: 26,
};

const VESSEL_TYPE_RANGES: { type: VesselType; min: number; max: number }[] = [
  { type: "fishing", min: 30, max: 30 },
  { type: "tug", min: 31, max: 32 },
  { type: "sailing", min: 36, max: 36 },
  { type: "pleasure", min: 37, max: 37 },
  { type: "pilot", min: 50, max: 50 },
  { type: "tug", min: 52, max: 52 },
  { type: "passenger", min: 60, max: 69 },
  { type: "cargo", min: 70, max: 79 },
  { type: "tanker", min: 80, max: 89 },
];

/** An abbreviation without a vowel, or a Roman numeral. */
const UPPER_CASE_WORD_PATTERN = /^([^AEIOUY]{3,}|M[STV]|[IVX]+)$/;

/** What one message says about one vessel. A null part was not included. */
export type AisMessage = {
  mmsi: string;
  position: PositionReport | null;
  identity: VesselIdentity;
};

function getVesselType(typeCode = 0): VesselType | null {
  if (typeCode === 0) return null;
  const range = VESSEL_TYPE_RANGES.find(
    ({ min, max }) => typeCode >= min && typeCode <= max,
  );
  return range?.type ?? "other";
}

/** AIS text has only capitals: `NORTHERN LARK II` becomes `Northern Lark II`. */
function formatVesselName(text = ""): string | null {
  const name = text
    .replace(/\s+/g, " ")
    .replace(/[A-Z]+('S\b)?/g, (word) =>
      UPPER_CASE_WORD_PATTERN.test(word)
        ? word
        : word.charAt(0) + word.slice(1).toLowerCase(),
    );
  return name === "" ? null : name;
}

function getAvailableValue(
  value: number | undefined,
  unavailableValue: number,
): number | null {
  return value !== undefined && value < unavailableValue ? value : null;
}

function readPosition(
  fields: AisDecode,
  receivedAtMs: number,
): PositionReport | null {
  const { mmsi, lat, lon, navstatus } = fields;
  if (lat === undefined || lon === undefined) return null;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  if (lat === 0 && lon === 0) return null;
  return {
    mmsi,
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)),
    speedKn: getAvailableValue(fields.sog, UNAVAILABLE_SPEED_KN),
    courseDeg: getAvailableValue(fields.cog, UNAVAILABLE_ANGLE_DEG),
    headingDeg: getAvailableValue(fields.hdg, UNAVAILABLE_ANGLE_DEG),
    hasMooredStatus: MOORED_STATUS_CODES.some((code) => code === navstatus),
    isClassB: fields.class === "B",
    receivedAtMs,
  };
}

/** Null unless `fields` is a complete message of a supported type from a ship. */
export function readAisMessage(
  fields: AisDecode,
  receivedAtMs: number,
): AisMessage | null {
  const minPayloadLength = MIN_PAYLOAD_LENGTHS[fields.aistype] ?? Infinity;
  if (!fields.valid || fields.msglen < minPayloadLength) return null;
  const { mmsi } = fields;
  if (Number(mmsi) < MIN_SHIP_MMSI || Number(mmsi) > MAX_SHIP_MMSI) return null;
  return {
    mmsi,
    position: readPosition(fields, receivedAtMs),
    identity: {
      name: formatVesselName(fields.shipname),
      type: getVesselType(fields.cargo),
    },
  };
}
