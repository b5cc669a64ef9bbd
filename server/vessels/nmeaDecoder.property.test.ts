import { vesselSchema } from "@bascule/domain/schemas/vessel";
import fc from "fast-check";

import {
  buildSentence,
  encodeIdentity,
  encodePosition,
  joinSentences,
} from "@/dev/ais/nmeaSentences";
import { buildVessel } from "@/dev/builders/domainBuilders";

import { createLineSplitter } from "./lineSplitter";
import { createNmeaDecoder } from "./nmeaDecoder";
import { createVesselStore } from "./vesselStore";

const PARAMETERS = { seed: 20_270_504, numRuns: 500 };

const vesselArbitrary = fc
  .record({
    mmsi: fc.integer({ min: 200_000_000, max: 799_999_999 }).map(String),
    lat: fc.integer({ min: 4_271_000, max: 4_339_000 }).map((n) => n / 1e5),
    lng: fc.integer({ min: -7_939_000, max: -7_906_000 }).map((n) => n / 1e5),
    speedKn: fc.option(fc.integer({ min: 0, max: 1022 }).map((n) => n / 10)),
    headingDeg: fc.option(fc.integer({ min: 0, max: 359 })),
  })
  .map((fields) =>
    buildVessel({ ...fields, reportedAt: "1970-01-01T00:00:00Z" }),
  );

const payloadCharacterArbitrary = fc.stringMatching(/^[0-W`-w]$/);

/** Sentences with any header and payload, whose checksum is correct. */
const randomSentenceArbitrary = fc
  .tuple(
    fc.stringMatching(/^AIVDM,[1-3],[1-3],[01]?,[AB]$/),
    fc.string({ unit: payloadCharacterArbitrary, maxLength: 80, size: "max" }),
  )
  .map(([header, payload]) => buildSentence(`${header},${payload},0`));

/** Real sentences with one character replaced and the checksum corrected. */
const mutatedSentenceArbitrary = fc
  .tuple(vesselArbitrary, fc.nat(2), fc.nat(), payloadCharacterArbitrary)
  .map(([vessel, sentenceIndex, offset, character]) => {
    const sentences = [...encodeIdentity(vessel), encodePosition(vessel)];
    const body = [...sentences[sentenceIndex].slice(1, -3)];
    body[offset % body.length] = character;
    return buildSentence(body.join(""));
  });

const damagedLinesArbitrary = fc.array(
  fc.oneof(
    randomSentenceArbitrary,
    mutatedSentenceArbitrary,
    fc.string({ unit: "binary", maxLength: 700, size: "max" }),
  ),
);

function readVessels(chunks: string[]) {
  const splitChunk = createLineSplitter();
  const decodeLine = createNmeaDecoder();
  const store = createVesselStore([]);
  for (const line of chunks.flatMap(splitChunk)) {
    const result = decodeLine(line ?? "", 0);
    if (result.kind === "message") store.applyMessage(result.message);
  }
  return store.listTracks().map((track) => track.vessel);
}

test("a vessel survives encoding, wherever TCP splits the stream", () => {
  fc.assert(
    fc.property(vesselArbitrary, fc.nat(160), (vessel, splitIndex) => {
      const text = joinSentences([
        ...encodeIdentity(vessel),
        encodePosition(vessel),
      ]);
      const chunks = [text.slice(0, splitIndex), text.slice(splitIndex)];
      expect(readVessels(chunks)).toEqual([vessel]);
    }),
    PARAMETERS,
  );
});

test("damaged input never throws and never gives an invalid vessel", () => {
  fc.assert(
    fc.property(damagedLinesArbitrary, (lines) => {
      vesselSchema.array().parse(readVessels([joinSentences(lines)]));
    }),
    PARAMETERS,
  );
});

test("damaged input does not affect the next valid message", () => {
  fc.assert(
    fc.property(damagedLinesArbitrary, vesselArbitrary, (lines, vessel) => {
      const sentences = [...encodeIdentity(vessel), encodePosition(vessel)];
      const vessels = readVessels([joinSentences([...lines, ...sentences])]);
      expect(vessels).toContainEqual(vessel);
    }),
    PARAMETERS,
  );
});

test("a sentence with one changed character gives no position", () => {
  fc.assert(
    fc.property(
      vesselArbitrary,
      fc.nat(),
      payloadCharacterArbitrary,
      (vessel, offset, character) => {
        const characters = [...encodePosition(vessel)];
        const index = offset % (characters.length - 2);
        fc.pre(characters[index] !== character);
        characters[index] = character;
        expect(readVessels([`${characters.join("")}\r\n`])).toEqual([]);
      },
    ),
    PARAMETERS,
  );
});
