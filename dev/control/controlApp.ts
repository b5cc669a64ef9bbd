import fastifyCors from "@fastify/cors";
import fastifyHttpProxy from "@fastify/http-proxy";
import fastifyWebsocket from "@fastify/websocket";
import Fastify, { type FastifyInstance } from "fastify";
import { WebSocket } from "ws";

import type { DeviceHub } from "./deviceHub";

function relayMessages(client: WebSocket, upstreamUrl: string): void {
  const upstream = new WebSocket(upstreamUrl);
  client.pause();
  client.on("message", (data) => upstream.send(String(data)));
  client.on("close", () => upstream.terminate());
  upstream.on("open", () => client.resume());
  upstream.on("message", (data) => client.send(String(data)));
  upstream.on("error", () => client.terminate());
  upstream.on("close", () => client.terminate());
}

/**
 * The one address that the dev entry knows. `/device` connects the simulated
 * phone, and `/api` forwards to the real server with the CORS headers that a
 * browser needs and a phone does not.
 */
export async function createControlApp(
  serverUrl: string,
  deviceHub: DeviceHub,
): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyCors, {
    methods: ["GET", "PUT", "DELETE"],
    exposedHeaders: ["date", "etag"],
  });
  await app.register(fastifyWebsocket);
  await app.register(fastifyHttpProxy, { upstream: serverUrl, prefix: "/api" });
  app.get("/api/feed", { websocket: true }, (client) =>
    relayMessages(client, `${serverUrl}/feed`),
  );
  deviceHub.registerRoute(app);
  return app;
}
