import { MINUTE_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";

import { saveClosures } from "@/server/status/closureRepository";

import { startStandInAisReceiver } from "../ais/standInAisReceiver";
import {
  startTestServer,
  type TestServer,
  type InstanceOptions,
} from "../testing/testServer";
import type { Scenario } from "./scenario";

export type RunningScenario = TestServer & {
  /** Publishes the scenario's state at the current time. */
  publishState: () => void;
  /** Sets a status text, which the scenario then leaves alone; null gives it back. */
  overrideBridge: (bridgeId: string, statusText: string | null) => void;
};

type ScenarioOptions = InstanceOptions & {
  baseClock: Clock;
};

/** Starts the real server on a new database, and replays `scenario` up to the time of `baseClock`. */
export async function startScenario(
  scenario: Scenario,
  options: ScenarioOptions,
): Promise<RunningScenario> {
  const originMs = options.baseClock();
  const leadMs = scenario.leadMinutes * MINUTE_MS;
  const ais = await startStandInAisReceiver();
  const overridesByBridgeId = new Map<string, string>();
  let publishAt = (_nowMs: number) => {};

  const server = await startTestServer({
    ...options,
    baseClock: () => options.baseClock() - leadMs,
    environment: { ...options.environment, AIS_TCP_ADDRESSES: ais.address },
    async prepare({ database, seaway, clock }) {
      await saveClosures(database, scenario.buildHistory(originMs));
      publishAt = scenario.createScript({ seaway, ais }, originMs);
      publishAt(clock());
    },
  });

  function publishState(): void {
    publishAt(server.clock());
    for (const [bridgeId, statusText] of overridesByBridgeId) {
      server.seaway.setBridge(bridgeId, { statusText });
    }
  }

  for (let minute = 0; minute < scenario.leadMinutes; minute += 1) {
    server.advanceClock(MINUTE_MS);
    publishState();
    await server.waitForReads();
  }

  return {
    ...server,
    publishState,
    overrideBridge(bridgeId, statusText) {
      if (statusText === null) overridesByBridgeId.delete(bridgeId);
      else overridesByBridgeId.set(bridgeId, statusText);
      server.seaway.setBridge(bridgeId, {
        statusText: statusText ?? "Available",
      });
      publishState();
    },
    async stop() {
      await server.stop();
      await ais.stop();
    },
  };
}
