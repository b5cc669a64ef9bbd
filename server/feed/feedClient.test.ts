import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";

import { WebSocket, WebSocketServer } from "ws";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { buildHelloMessage } from "@/dev/testing/feedConnection";

import { FeedClient, MAX_FRAMES_PER_HEARTBEAT } from "./feedClient";

let server: WebSocketServer;
let phoneSocket: WebSocket;
let serverSocket: WebSocket;
let client: FeedClient;

beforeEach(async () => {
  server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  await once(server, "listening");
  phoneSocket = new WebSocket(
    `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
  );
  const [connection] = await Promise.all([
    once(server, "connection"),
    once(phoneSocket, "open"),
  ]);
  const [webSocket, request] = connection as [WebSocket, IncomingMessage];
  serverSocket = webSocket;
  client = new FeedClient(webSocket, request.socket, TEST_NOW_MS, () => []);
  phoneSocket.send(buildHelloMessage());
  await once(serverSocket, "message");
});

afterEach(() => {
  phoneSocket.terminate();
  server.close();
});

test("a client that does not read is disconnected before 64 MiB are queued", () => {
  phoneSocket.pause();
  const message = Buffer.alloc(64 * 1024, " ");
  for (let count = 0; count < 1024; count += 1) client.send([message]);
  expect(serverSocket.readyState).not.toBe(WebSocket.OPEN);
});

test("a client that answers every ping stays connected", async () => {
  for (let count = 0; count <= MAX_FRAMES_PER_HEARTBEAT; count += 1) {
    client.sendHeartbeat([]);
    await once(serverSocket, "pong");
  }
  expect(serverSocket.readyState).toBe(WebSocket.OPEN);
});
