import type { Socket } from "node:net";

import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { FeedEvent, Snapshot } from "@bascule/domain/schemas/feed";
import { formatInstant, type Clock } from "@bascule/domain/time/instants";
import fastifyCors from "@fastify/cors";
import fastifyWebsocket from "@fastify/websocket";
import Fastify from "fastify";

export type ServerScript = {
  snapshot: Snapshot;
  /** `hanging` never responds; `failing` responds with status 503. */
  availability: "available" | "hanging" | "failing";
  hasVesselPositions: boolean;
  /** The result of `GET /install/alerts`. */
  alerts: BridgeAlert[];
};

export type ScriptedServer = {
  url: string;
  sendEvent: (event: FeedEvent) => void;
  stop: () => Promise<void>;
};

/** Serves a fixed state under `/api`, for screenshots of any combination. */
export async function startScriptedServer(
  script: ServerScript,
  clock: Clock,
): Promise<ScriptedServer> {
  const app = Fastify();
  await app.register(fastifyCors, { methods: "*" });
  await app.register(fastifyWebsocket);

  // Fastify does not close the socket of an upgrade request that is hanging.
  const sockets = new Set<Socket>();
  app.server.on("connection", (socket) => sockets.add(socket));
  app.addHook("preClose", async () =>
    sockets.forEach((socket) => socket.destroy()),
  );

  app.addHook("preHandler", (_request, reply, done) => {
    reply.header("date", new Date(clock()).toUTCString());
    if (script.availability === "available") done();
    if (script.availability === "failing") {
      reply
        .code(503)
        .send({ code: "unavailable", message: "Scripted failure" });
    }
  });

  app.get("/api/snapshot", () => script.snapshot);
  app.get("/api/install/alerts", () => ({ alerts: script.alerts }));
  app.route({
    method: ["PUT", "DELETE"],
    url: "/api/install*",
    handler: (_request, reply) => reply.code(204).send(),
  });
  app.get("/api/feed", { websocket: true }, (socket) => {
    socket.once("message", () => {
      const events: FeedEvent[] = [
        ...script.snapshot.bridges.map((bridge) => ({
          type: "bridge.updated" as const,
          bridge,
        })),
        {
          type: "heartbeat",
          serverTime: formatInstant(clock()),
          regions: [],
          hasVesselPositions: script.hasVesselPositions,
        },
      ];
      for (const event of events) socket.send(JSON.stringify(event));
    });
  });

  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    sendEvent(event) {
      for (const socket of app.websocketServer.clients)
        socket.send(JSON.stringify(event));
    },
    stop: () => app.close(),
  };
}
