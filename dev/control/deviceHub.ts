import type { FastifyInstance } from "fastify";
import type { WebSocket } from "ws";

import type { DeviceState } from "../standIns/simulatedDevice";
import type { DeviceCommand } from "./deviceMessages";

/** The connections of the simulated devices. */
export type DeviceHub = {
  registerRoute: (app: FastifyInstance) => void;
  sendCommand: (command: DeviceCommand) => void;
  /** The state of the device that connected last, or null without one. */
  getDeviceState: () => DeviceState | null;
};

export function createDeviceHub(): DeviceHub {
  const statesBySocket = new Map<WebSocket, DeviceState>();
  return {
    registerRoute(app) {
      app.get("/device", { websocket: true }, (socket) => {
        socket.on("message", (data) =>
          statesBySocket.set(socket, JSON.parse(String(data))),
        );
        socket.on("close", () => statesBySocket.delete(socket));
      });
    },
    sendCommand(command) {
      for (const socket of statesBySocket.keys())
        socket.send(JSON.stringify(command));
    },
    getDeviceState: () => [...statesBySocket.values()].at(-1) ?? null,
  };
}
