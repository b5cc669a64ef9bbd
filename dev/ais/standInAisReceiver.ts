import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";

import type { Vessel } from "@bascule/domain/schemas/vessel";

import { encodeIdentity, encodePosition, joinSentences } from "./nmeaSentences";

const HOST = "127.0.0.1";

export type StandInAisReceiver = {
  /** `host:port`, for `AIS_TCP_ADDRESSES`. */
  address: string;
  port: number;
  /**
   * Sends the name, the type and the position. AIS has no full timestamp, so
   * `reportedAt` is ignored. Without a client, the vessel waits for the next.
   */
  sendVessel(vessel: Vessel): void;
  /** Sends `text` unchanged to the connected clients. */
  sendText(text: string): void;
  getClientCount(): number;
  disconnectClients(): void;
  stop(): Promise<void>;
};

/** A TCP server that sends NMEA, as a shore receiver does. */
export async function startStandInAisReceiver({
  port: requestedPort = 0,
}: { port?: number } = {}): Promise<StandInAisReceiver> {
  const sockets = new Set<Socket>();
  const pendingVesselsByMmsi = new Map<string, Vessel>();

  function sendText(text: string): void {
    for (const socket of sockets) socket.write(text);
  }

  function sendVessel(vessel: Vessel): void {
    if (sockets.size === 0) pendingVesselsByMmsi.set(vessel.mmsi, vessel);
    sendText(
      joinSentences([...encodeIdentity(vessel), encodePosition(vessel)]),
    );
  }

  function disconnectClients(): void {
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    socket.on("error", () => socket.destroy());
    pendingVesselsByMmsi.forEach(sendVessel);
    pendingVesselsByMmsi.clear();
  });
  await once(server.listen(requestedPort, HOST), "listening");
  const { port } = server.address() as AddressInfo;

  return {
    address: `${HOST}:${port}`,
    port,
    sendVessel,
    sendText,
    getClientCount: () => sockets.size,
    disconnectClients,
    async stop() {
      disconnectClients();
      await once(server.close(), "close");
    },
  };
}
