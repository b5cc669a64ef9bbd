import type { PushTransports } from "@/server/push/pushTransport";

import { SCENARIOS, type ScenarioName } from "./scenarios";
import { startScenario, type RunningScenario } from "./startScenario";

const PUBLISH_INTERVAL_MS = 5000;
const POLL_INTERVAL_MS = "1000";

/** Plays one scenario at a time, in real time, on a fixed server address. */
export type ScenarioPlayer = {
  /** Resolves when the latest requested scenario is running. */
  getCurrent: () => Promise<RunningScenario & { name: ScenarioName }>;
  switchScenario: (name: ScenarioName) => Promise<void>;
  stop: () => Promise<void>;
};

export function startScenarioPlayer(
  environment: { HOST: string; PORT: string },
  pushTransports: PushTransports,
): ScenarioPlayer {
  async function playScenario(name: ScenarioName) {
    const scenario = await startScenario(SCENARIOS[name], {
      baseClock: Date.now,
      environment,
      pushTransports,
    });
    // The replay needs rapid polls; real time does not.
    await scenario.stopInstance();
    await scenario.startInstance({
      environment: {
        SEAWAY_IDLE_POLL_INTERVAL_MS: POLL_INTERVAL_MS,
        SEAWAY_ACTIVE_POLL_INTERVAL_MS: POLL_INTERVAL_MS,
      },
    });
    const timer = setInterval(scenario.publishState, PUBLISH_INTERVAL_MS);
    async function stopScenario(): Promise<void> {
      clearInterval(timer);
      await scenario.stop();
    }
    return { ...scenario, name, stop: stopScenario };
  }

  let current = playScenario("traffic");

  async function stopCurrent(): Promise<void> {
    await (await current).stop();
  }

  return {
    getCurrent: () => current,
    async switchScenario(name) {
      current = stopCurrent().then(() => playScenario(name));
      await current;
    },
    stop: stopCurrent,
  };
}
