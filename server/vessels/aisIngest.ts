import { MINUTE_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import { startAisConnection, type AisAddress } from "./aisConnection";
import type { DecodeResult } from "./nmeaDecoder";
import type { VesselStore } from "./vesselStore";

const STATISTICS_INTERVAL_MS = 10 * MINUTE_MS;

export type AisIngestOptions = {
  addresses: readonly AisAddress[];
  store: VesselStore;
  clock: Clock;
  logger: Logger;
};

/** Applies the messages of every source to `store`, and counts the lines. */
export function startAisIngest(options: AisIngestOptions) {
  const { addresses, store, clock, logger } = options;
  const lineCounts = { message: 0, ignored: 0, invalid: 0 };
  let lastMessageAtMs: number | null = null;

  function handleLine(result: DecodeResult): void {
    lineCounts[result.kind] += 1;
    // Base stations transmit in winter too, and show that a receiver works.
    if (result.kind !== "invalid") lastMessageAtMs = clock();
    if (result.kind === "message") store.applyMessage(result.message);
  }

  const connections = addresses.map((address) =>
    startAisConnection({ address, clock, logger, onLine: handleLine }),
  );
  const statisticsTimer = setInterval(() => {
    if (addresses.length > 0) logger.info({ lineCounts }, "AIS lines read");
  }, STATISTICS_INTERVAL_MS);

  return {
    getLastMessageAtMs: () => lastMessageAtMs,
    /** The totals since the start, by the decoder's result. */
    getLineCounts: () => ({ ...lineCounts }),
    stop(): void {
      clearInterval(statisticsTimer);
      for (const connection of connections) connection.stop();
    },
  };
}
