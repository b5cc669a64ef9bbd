import { AisEncode } from "ggencoder";

import {
  buildSentence,
  encodeIdentity,
  encodePosition,
} from "@/dev/ais/nmeaSentences";
import { buildVessel } from "@/dev/builders/domainBuilders";

import { createNmeaDecoder } from "./nmeaDecoder";

const VESSEL = buildVessel();
const OTHER_VESSEL = buildVessel({ mmsi: "316000002", name: "Copper Tern" });

function decodeMessages(lines: string[]) {
  const decodeLine = createNmeaDecoder();
  return lines
    .map((line) => decodeLine(line, 1000))
    .flatMap((result) => (result.kind === "message" ? result.message : []));
}

function decodePosition(fields: Record<string, number>) {
  return decodeMessages([encodePosition(VESSEL, fields)])[0]?.position ?? null;
}

function decodeIdentity(fields: Record<string, string | number>) {
  const { nmea } = new AisEncode({ aistype: 5, mmsi: 316000001, ...fields });
  return decodeMessages([nmea])[0]?.identity;
}

describe("positions", () => {
  test.each([1, 2, 3, 18])("type %d carries a position", (aistype) => {
    expect(decodePosition({ aistype, cog: 161.5 })).toEqual({
      mmsi: "316000001",
      lat: 43.1955,
      lng: -79.2039,
      speedKn: 5.2,
      courseDeg: 161.5,
      headingDeg: 159,
      hasMooredStatus: false,
      isClassB: aistype === 18,
      receivedAtMs: 1000,
    });
  });

  test.each([{ lat: 91 }, { lon: 181 }, { lat: -95 }, { lat: 0, lon: 0 }])(
    "%j is no position",
    (fields) => expect(decodePosition(fields)).toBeNull(),
  );

  test("unavailable speed, course and heading are null", () => {
    expect(decodePosition({ sog: 102.35, cog: 360, hdg: 511 })).toMatchObject({
      speedKn: null,
      courseDeg: null,
      headingDeg: null,
    });
  });

  test.each([1, 5, 6])("navigation status %d is moored", (navstatus) => {
    expect(decodePosition({ navstatus })?.hasMooredStatus).toBe(true);
  });

  test.each([
    [199_999_999, false],
    [200_000_000, true],
    [799_999_999, true],
    [800_000_000, false],
  ])("MMSI %d is a ship: %s", (mmsi, expected) => {
    expect(decodePosition({ mmsi }) !== null).toBe(expected);
  });

  test("a truncated payload with a valid checksum is no position", () => {
    const payload = encodePosition(VESSEL).split(",")[5].slice(0, 22);
    expect(
      decodeMessages([buildSentence(`AIVDM,1,1,,A,${payload},0`)]),
    ).toEqual([]);
  });

  test("a tag block before the sentence is skipped", () => {
    const line = `\\s:station,c:1700000000*00\\${encodePosition(VESSEL)}\r`;
    expect(decodeMessages([line])).toHaveLength(1);
  });
});

describe("identities", () => {
  test.each([
    [0, null],
    [30, "fishing"],
    [31, "tug"],
    [36, "sailing"],
    [37, "pleasure"],
    [50, "pilot"],
    [52, "tug"],
    [60, "passenger"],
    [79, "cargo"],
    [80, "tanker"],
    [90, "other"],
  ])("ship type %d is %s", (cargo, expected) => {
    expect(decodeIdentity({ cargo })?.type).toBe(expected);
  });

  test.each([
    ["NORTHERN  LARK ", "Northern Lark"],
    ["BTL HERON III", "BTL Heron III"],
    ["MV D'ARC'S PRIDE", "MV D'Arc's Pride"],
    ["LARK@@@JUNK", "Lark"],
    ["", null],
  ])("the name %j is shown as %j", (shipname, expected) => {
    expect(decodeIdentity({ shipname })?.name).toBe(expected);
  });

  test("the two parts of type 24 carry the name and the type", () => {
    const fields = { aistype: 24, shipname: "WREN", cargo: 37 };
    expect([0, 1].map((part) => decodeIdentity({ ...fields, part }))).toEqual([
      { name: "Wren", type: null },
      { name: null, type: "pleasure" },
    ]);
  });
});

describe("reassembly", () => {
  test("interleaved fragments of two ships are kept apart", () => {
    const [first1, first2] = encodeIdentity(VESSEL, 1);
    const [other1, other2] = encodeIdentity(OTHER_VESSEL, 2);
    expect(decodeMessages([first1, other1, first2, other2])).toMatchObject([
      { mmsi: "316000001", identity: { name: "Northern Lark" } },
      { mmsi: "316000002", identity: { name: "Copper Tern" } },
    ]);
  });

  test("a repeated last fragment completes no second message", () => {
    const [first, second] = encodeIdentity(VESSEL);
    expect(decodeMessages([first, second, second])).toHaveLength(1);
  });

  test.each([
    [5000, "message"],
    [5001, "invalid"],
  ])("a last fragment after %d ms gives %s", (receivedAtMs, expected) => {
    const [first, second] = encodeIdentity(VESSEL);
    const decodeLine = createNmeaDecoder();
    decodeLine(first, 0);
    expect(decodeLine(second, receivedAtMs).kind).toBe(expected);
  });
});

test.each([
  ["a wrong checksum", encodePosition(VESSEL).replace(",A,", ",B,")],
  ["another protocol", "HTTP/1.1 400 Bad Request"],
  ["a fragment without its predecessor", encodeIdentity(VESSEL)[1]],
])("%s is invalid", (_, line) => {
  expect(createNmeaDecoder()(line, 0)).toEqual({ kind: "invalid" });
});

test("an aid to navigation is ignored", () => {
  const line = encodePosition(VESSEL, { aistype: 21 });
  expect(createNmeaDecoder()(line, 0)).toEqual({ kind: "ignored" });
});
