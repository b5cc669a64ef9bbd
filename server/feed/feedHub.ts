import type { Writable } from "node:stream";

import {
  HEARTBEAT_INTERVAL_MS,
  type FeedEvent,
} from "@bascule/domain/schemas/feed";
import type { WebSocket } from "ws";

import { FeedClient } from "./feedClient";
import { buildHeartbeat, listBridges, type FeedState } from "./feedState";
import { cacheByState, type FeedSource } from "./stateCache";

const TIMEOUT_CHECK_INTERVAL_MS = 500;

export type FeedHub = {
  addClient(webSocket: WebSocket, tcpSocket: Writable): void;
  broadcast(events: readonly FeedEvent[]): void;
  getClientCount(): number;
  stop(): void;
};

/** Each event is serialised once, whatever the number of clients. */
function encodeEvents(events: readonly FeedEvent[]): Buffer[] {
  return events.map((event) => Buffer.from(JSON.stringify(event)));
}

/** The heartbeat gives a new client the server's time without a 30 s wait. */
function encodeInitialEvents(state: FeedState, nowMs: number): Buffer[] {
  return encodeEvents([
    ...listBridges(state).map((bridge) => ({
      type: "bridge.updated" as const,
      bridge,
    })),
    buildHeartbeat(state, nowMs),
  ]);
}

export function startFeedHub(source: FeedSource): FeedHub {
  const { getState, clock } = source;
  const clients = new Set<FeedClient>();
  const getInitialMessages = cacheByState(source, encodeInitialEvents);
  let lastHeartbeatAtMs = clock();

  function checkTimeouts(): void {
    const nowMs = clock();
    for (const client of clients) client.enforceHelloTimeout(nowMs);
    // The absolute value covers a system clock that was set back.
    if (Math.abs(nowMs - lastHeartbeatAtMs) < HEARTBEAT_INTERVAL_MS) return;
    lastHeartbeatAtMs = nowMs;
    const messages = encodeEvents([buildHeartbeat(getState(), nowMs)]);
    for (const client of clients) client.sendHeartbeat(messages);
  }

  const timer = setInterval(checkTimeouts, TIMEOUT_CHECK_INTERVAL_MS);
  return {
    addClient(webSocket, tcpSocket) {
      const client = new FeedClient(
        webSocket,
        tcpSocket,
        clock(),
        getInitialMessages,
      );
      clients.add(client);
      webSocket.on("close", () => clients.delete(client));
    },
    broadcast(events) {
      if (events.length === 0) return;
      const messages = encodeEvents(events);
      for (const client of clients) client.send(messages);
    },
    getClientCount: () => clients.size,
    stop: () => clearInterval(timer),
  };
}
