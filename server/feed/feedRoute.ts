import websocket from "@fastify/websocket";
import type { FastifyInstance } from "fastify";

import type { Configuration } from "../configuration";
import { RequestError } from "../http/requestError";
import type { FeedHub } from "./feedHub";

const GOING_AWAY_CODE = 1001;

const WEBSOCKET_OPTIONS = {
  /** A hello message is 67 bytes. */
  maxPayload: 1024,
  /** A client that ignores a close frame is disconnected after this time. */
  closeTimeout: 2000,
};

export async function registerFeedRoute(
  app: FastifyInstance,
  hub: FeedHub,
  limits: Configuration["feedLimits"],
): Promise<void> {
  const connectionCountsByAddress = new Map<string, number>();

  function addToConnectionCount(address: string, difference: number): void {
    const count = (connectionCountsByAddress.get(address) ?? 0) + difference;
    if (count > 0) connectionCountsByAddress.set(address, count);
    else connectionCountsByAddress.delete(address);
  }

  function assertCapacity(address: string): void {
    const { maxConnections, maxConnectionsPerAddress } = limits;
    if (hub.getClientCount() >= maxConnections) {
      throw new RequestError("unavailable", "Feed connection limit reached");
    }
    const count = connectionCountsByAddress.get(address) ?? 0;
    if (count >= maxConnectionsPerAddress) {
      throw new RequestError(
        "rate_limited",
        "Feed connection limit reached for this address",
      );
    }
  }

  await app.register(websocket, {
    options: WEBSOCKET_OPTIONS,
    // `ws` has already started to close the connection with the right code.
    errorHandler: (error) => app.log.debug({ err: error }, "Feed client error"),
    preClose() {
      for (const client of app.websocketServer.clients) {
        client.close(GOING_AWAY_CODE);
      }
    },
  });

  app.get(
    "/feed",
    {
      websocket: true,
      preHandler: async (request) => assertCapacity(request.ip),
    },
    (webSocket, request) => {
      const address = request.ip;
      addToConnectionCount(address, 1);
      webSocket.on("close", () => addToConnectionCount(address, -1));
      hub.addClient(webSocket, request.socket);
    },
  );
}
