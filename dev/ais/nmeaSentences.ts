import type { Vessel, VesselType } from "@bascule/domain/schemas/vessel";
import { AisEncode } from "ggencoder";

const TYPE_CODES: Record<VesselType, number> = {
  fishing: 30,
  sailing: 36,
  pleasure: 37,
  pilot: 50,
  tug: 52,
  passenger: 60,
  cargo: 70,
  tanker: 80,
  other: 90,
};

const UNAVAILABLE_SPEED_KN = 102.3;
const UNAVAILABLE_COURSE_DEG = 360;
const UNAVAILABLE_HEADING_DEG = 511;

/** The encoder truncates to tenths, so 5.1 would be transmitted as 5.0. */
const ROUNDING_OFFSET = 0.05;

const FRAGMENT_PAYLOAD_LENGTH = 60;

/** Adds `!` and the checksum to the comma-separated fields in `body`. */
export function buildSentence(body: string): string {
  const checksum = Buffer.from(body).reduce((sum, byte) => sum ^ byte, 0);
  return `!${body}*${checksum.toString(16).toUpperCase().padStart(2, "0")}`;
}

/** A type 1 message, unless `fields` overrides the encoder's fields. */
export function encodePosition(
  vessel: Vessel,
  fields: Record<string, number> = {},
): string {
  return new AisEncode({
    aistype: 1,
    mmsi: Number(vessel.mmsi),
    lat: vessel.lat,
    lon: vessel.lng,
    sog: (vessel.speedKn ?? UNAVAILABLE_SPEED_KN) + ROUNDING_OFFSET,
    cog: (vessel.headingDeg ?? UNAVAILABLE_COURSE_DEG) + ROUNDING_OFFSET,
    hdg: vessel.headingDeg ?? UNAVAILABLE_HEADING_DEG,
    ...fields,
  }).nmea;
}

/** A type 5 message, in two fragments as on the air. */
export function encodeIdentity(
  vessel: Vessel,
  sequenceId = 0,
): [string, string] {
  const { nmea } = new AisEncode({
    aistype: 5,
    mmsi: Number(vessel.mmsi),
    shipname: vessel.name ?? "",
    cargo: vessel.type === null ? 0 : TYPE_CODES[vessel.type],
  });
  const [payload = "", fillBitCount] = nmea.split(/[,*]/).slice(5);
  const firstPart = payload.slice(0, FRAGMENT_PAYLOAD_LENGTH);
  const secondPart = payload.slice(FRAGMENT_PAYLOAD_LENGTH);
  return [
    buildSentence(`AIVDM,2,1,${sequenceId},A,${firstPart},0`),
    buildSentence(`AIVDM,2,2,${sequenceId},A,${secondPart},${fillBitCount}`),
  ];
}

export function joinSentences(sentences: readonly string[]): string {
  return sentences.map((sentence) => `${sentence}\r\n`).join("");
}
