import { createConnection, type Socket } from "node:net";

import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import { createLineSplitter } from "./lineSplitter";
import { createNmeaDecoder, type DecodeResult } from "./nmeaDecoder";

const DEFAULT_TIMEOUTS = {
  connectTimeoutMs: 10 * SECOND_MS,
  /** A connection that was lost without a TCP reset is only silent. */
  inactivityTimeoutMs: 2 * MINUTE_MS,
  minReconnectDelayMs: 250,
  maxReconnectDelayMs: 15 * SECOND_MS,
};

export type AisAddress = { host: string; port: number };

export type AisConnectionOptions = {
  address: AisAddress;
  clock: Clock;
  logger: Logger;
  onLine: (result: DecodeResult) => void;
  timeouts?: Partial<typeof DEFAULT_TIMEOUTS>;
};

/** Reads NMEA from `address`, and reconnects until `stop` is called. */
export function startAisConnection(options: AisConnectionOptions) {
  const { address, clock, onLine } = options;
  const timeouts = { ...DEFAULT_TIMEOUTS, ...options.timeouts };
  const logger = options.logger.child({ aisAddress: address });
  let reconnectDelayMs = timeouts.minReconnectDelayMs;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let activeSocket = openSocket();

  function readSentences(socket: Socket): void {
    const splitChunk = createLineSplitter();
    const decodeLine = createNmeaDecoder();
    socket.setEncoding("latin1");
    socket.on("data", (chunk: string) => {
      for (const line of splitChunk(chunk)) {
        if (line?.trim() === "") continue;
        const result: DecodeResult =
          line === null ? { kind: "invalid" } : decodeLine(line, clock());
        // A source that accepts and then closes must not reset the backoff.
        if (result.kind !== "invalid") {
          reconnectDelayMs = timeouts.minReconnectDelayMs;
        }
        onLine(result);
      }
    });
  }

  function scheduleReconnection(): void {
    if (isStopped) return;
    logger.warn({ reconnectDelayMs }, "AIS connection closed");
    reconnectTimer = setTimeout(() => {
      activeSocket = openSocket();
    }, reconnectDelayMs);
    reconnectDelayMs = Math.min(
      2 * reconnectDelayMs,
      timeouts.maxReconnectDelayMs,
    );
  }

  function openSocket(): Socket {
    const socket = createConnection(address);
    socket.setTimeout(timeouts.connectTimeoutMs);
    socket.on("connect", () => {
      logger.info("AIS connection opened");
      socket.setTimeout(timeouts.inactivityTimeoutMs);
    });
    socket.on("timeout", () =>
      socket.destroy(new Error(`No data within timeoutMs=${socket.timeout}`)),
    );
    socket.on("error", (err) => logger.warn({ err }, "AIS connection failed"));
    socket.on("close", scheduleReconnection);
    readSentences(socket);
    return socket;
  }

  return {
    stop(): void {
      isStopped = true;
      clearTimeout(reconnectTimer);
      activeSocket.destroy();
    },
  };
}
