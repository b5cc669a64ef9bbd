import { randomUUID } from "node:crypto";
import { once } from "node:events";

import type { Bridge } from "@bascule/domain/schemas/bridge";
import {
  feedEventSchema,
  type FeedEvent,
  type Heartbeat,
} from "@bascule/domain/schemas/feed";
import { WebSocket, type ClientOptions } from "ws";

import { waitUntil } from "./waitUntil";

export type FeedConnection = {
  socket: WebSocket;
  /** Every event so far, validated against the schema. */
  events: FeedEvent[];
  /** Resolves with the close code. */
  closed: Promise<number>;
  listBridgeUpdates(bridgeId: string): Bridge[];
  listHeartbeats(): Heartbeat[];
};

export function getFeedUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, "ws")}/feed`;
}

export function buildHelloMessage(installId: string = randomUUID()): string {
  return JSON.stringify({ type: "hello", installId });
}

/** Opens the WebSocket and sends nothing. */
export async function openFeedConnection(
  serverUrl: string,
  options?: ClientOptions,
): Promise<FeedConnection> {
  const socket = new WebSocket(getFeedUrl(serverUrl), options);
  const events: FeedEvent[] = [];
  socket.on("message", (data) =>
    events.push(feedEventSchema.parse(JSON.parse(data.toString()))),
  );
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  return {
    socket,
    events,
    closed,
    listBridgeUpdates: (bridgeId) =>
      events.flatMap((event) =>
        event.type === "bridge.updated" && event.bridge.id === bridgeId
          ? event.bridge
          : [],
      ),
    listHeartbeats: () => events.filter((event) => event.type === "heartbeat"),
  };
}

/** Says hello, and resolves when the initial state has arrived. */
export async function connectToFeed(
  serverUrl: string,
  options?: ClientOptions,
): Promise<FeedConnection> {
  const connection = await openFeedConnection(serverUrl, options);
  connection.socket.send(buildHelloMessage());
  await waitUntil(() => connection.listHeartbeats().length > 0);
  return connection;
}
