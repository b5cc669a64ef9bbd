import type { FastifyInstance } from "fastify";
import { z } from "zod";

import type { ScenarioPlayer } from "../scenarios/scenarioPlayer";
import { SCENARIOS, type ScenarioName } from "../scenarios/scenarios";
import type { DeviceState } from "../standIns/simulatedDevice";
import { DEVICE_SETTINGS, SEAWAY_FAULTS, STATUS_TEXTS } from "./controlActions";
import { renderControlPage, renderControlPanel } from "./controlPage";
import type { DeviceHub } from "./deviceHub";
import { SURFACE_NAMES } from "./surfaceRoutes";

const scenarioNameSchema = z.enum(Object.keys(SCENARIOS) as ScenarioName[]);

type ActionRoute = { Params: { id: string; label: string } };

export type ControlParts = {
  player: ScenarioPlayer;
  deviceHub: DeviceHub;
  appPort: string;
};

export function registerControlRoutes(
  app: FastifyInstance,
  { player, deviceHub, appPort }: ControlParts,
): void {
  let faultLabel = "Healthy";

  function updateDevice(changes: Partial<DeviceState> = {}): void {
    deviceHub.sendCommand({ type: "update", changes });
  }

  // A frame from another host name would be denied its storage.
  app.get("/", ({ hostname }, reply) =>
    reply
      .type("text/html")
      .send(renderControlPage(`http://${hostname}:${appPort}`)),
  );

  app.get("/panel", async () => {
    const scenario = await player.getCurrent();
    const { bridges } = await scenario.getSnapshot();
    return renderControlPanel(
      {
        scenarioName: scenario.name,
        faultLabel,
        bridges,
        device: deviceHub.getDeviceState(),
      },
      SURFACE_NAMES,
    );
  });

  app.post<ActionRoute>("/scenarios/:id", async ({ params }) => {
    faultLabel = "Healthy";
    await player.switchScenario(scenarioNameSchema.parse(params.id));
  });

  app.post<ActionRoute>("/bridges/:id/:label", async ({ params }) => {
    (await player.getCurrent()).overrideBridge(
      params.id,
      STATUS_TEXTS[params.label] ?? null,
    );
  });

  app.post<ActionRoute>("/faults/:label", async ({ params }) => {
    faultLabel = params.label;
    (await player.getCurrent()).seaway.setFault(
      "all",
      SEAWAY_FAULTS[faultLabel] ?? null,
    );
  });

  app.post<ActionRoute>("/device/:id/:label", async ({ params }) => {
    updateDevice(DEVICE_SETTINGS[params.id]?.[params.label]);
  });

  app.post<ActionRoute>("/notifications/:id", async ({ params }) => {
    const notification = deviceHub
      .getDeviceState()
      ?.notifications.find(({ alert }) => alert.id === params.id);
    updateDevice({ tappedAlert: notification?.alert ?? null });
  });

  app.post("/control-center", async () =>
    updateDevice({ nearestRequestedAtMs: Date.now() }),
  );
}
