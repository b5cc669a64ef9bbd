import { SECOND_MS } from "@bascule/domain/time/durations";
import { AisDecode } from "ggencoder";

import { readAisMessage, type AisMessage } from "./aisMessage";

/** The fragments of one message are transmitted in consecutive time slots. */
const REASSEMBLY_TIMEOUT_MS = 5 * SECOND_MS;

const TAG_BLOCK_PATTERN = /^\\[^\\]*\\/;

/**
 * Captures the fragment count, the fragment number, and the sequence id with
 * the channel. These have few values, which bounds the reassembly state.
 */
const SENTENCE_PATTERN =
  /^![A-Z]{2}VD[MO],([1-9]),([1-9]),(\d?,[AB12]?),[0-W`-w]+,[0-5]\*[\dA-Fa-f]{2}$/;

export type DecodeResult =
  | { kind: "message"; message: AisMessage }
  /** A valid sentence that completes no message from a ship. */
  | { kind: "ignored" }
  | { kind: "invalid" };

export type DecodeLine = (line: string, receivedAtMs: number) => DecodeResult;

type Reassembly = {
  /** The decoder's own state. */
  session: object;
  startedAtMs: number;
  nextFragmentNumber: number;
};

function decodeFields(sentence: string, session: object): AisDecode | null {
  try {
    const fields = new AisDecode(sentence, session);
    return fields.error === "" ? fields : null;
  } catch {
    // The library does not check the length of every payload that it reads.
    return null;
  }
}

/** Creates the decoder of one connection. It never throws. */
export function createNmeaDecoder(): DecodeLine {
  const reassembliesByKey = new Map<string, Reassembly>();

  /** Removes and returns the message that the fragment continues or starts. */
  function takeReassembly(key: string, fragmentNumber: number, nowMs: number) {
    const reassembly = reassembliesByKey.get(key);
    reassembliesByKey.delete(key);
    if (fragmentNumber === 1) {
      return { session: {}, startedAtMs: nowMs, nextFragmentNumber: 1 };
    }
    const isContinued =
      reassembly?.nextFragmentNumber === fragmentNumber &&
      nowMs - reassembly.startedAtMs <= REASSEMBLY_TIMEOUT_MS;
    return isContinued ? reassembly : null;
  }

  return function decodeLine(line, receivedAtMs) {
    const sentence = line.trim().replace(TAG_BLOCK_PATTERN, "");
    const match = SENTENCE_PATTERN.exec(sentence);
    if (match === null) return { kind: "invalid" };
    const fragmentCount = Number(match[1]);
    const fragmentNumber = Number(match[2]);
    const key = `${fragmentCount},${match[3]}`;

    const reassembly = takeReassembly(key, fragmentNumber, receivedAtMs);
    const fields = reassembly && decodeFields(sentence, reassembly.session);
    if (reassembly === null || fields === null) return { kind: "invalid" };
    if (fragmentNumber < fragmentCount) {
      const nextFragmentNumber = fragmentNumber + 1;
      reassembliesByKey.set(key, { ...reassembly, nextFragmentNumber });
      return { kind: "ignored" };
    }
    const message = readAisMessage(fields, receivedAtMs);
    return message === null
      ? { kind: "ignored" }
      : { kind: "message", message };
  };
}
