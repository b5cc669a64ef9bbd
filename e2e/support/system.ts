import { MINUTE_MS } from "@bascule/domain/time/durations";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { createControlApp } from "@/dev/control/controlApp";
import { createDeviceHub } from "@/dev/control/deviceHub";
import { createStandInTransports } from "@/dev/push/standInTransport";
import { SCENARIOS, type ScenarioName } from "@/dev/scenarios/scenarios";
import {
  startScenario,
  type RunningScenario,
} from "@/dev/scenarios/startScenario";
import type { DeviceState } from "@/dev/standIns/simulatedDevice";

import { launchBrowser } from "./browser";
import { createPhone, type Phone } from "./phone";

/** A phone, the real server, PostgreSQL and the stand-ins around them. */
export type System = Phone & {
  server: RunningScenario;
  /** Moves the server's clock and the phone's clock together. */
  advanceMinutes: (minuteCount: number) => Promise<void>;
};

const stopFunctions: (() => Promise<unknown>)[] = [];

/** The server's clock stands at `TEST_NOW_MS`, 08:14, until `advanceMinutes`. */
export async function startSystem(
  scenarioName: ScenarioName,
  device: Partial<DeviceState> = {},
): Promise<System> {
  const appUrl = process.env.E2E_APP_URL;
  if (!appUrl)
    throw new Error("E2E_APP_URL is not set; globalSetup did not run");

  const deviceHub = createDeviceHub();
  const server = await startScenario(SCENARIOS[scenarioName], {
    baseClock: () => TEST_NOW_MS,
    pushTransports: createStandInTransports((delivery) =>
      deviceHub.sendCommand({ type: "push", delivery }),
    ),
  });
  stopFunctions.push(server.stop);
  const controlApp = await createControlApp(server.url, deviceHub);
  stopFunctions.push(() => controlApp.close());
  const controlUrl = await controlApp.listen({ host: "127.0.0.1", port: 0 });
  const browser = await launchBrowser();
  stopFunctions.push(() => browser.close());
  const phone = await createPhone(browser, {
    appUrl,
    controlUrl,
    nowMs: TEST_NOW_MS,
    device,
  });

  async function advanceMinutes(minuteCount: number): Promise<void> {
    await server.advanceWithReads(minuteCount * MINUTE_MS);
    await phone.page.clock.fastForward(minuteCount * MINUTE_MS);
  }

  return { ...phone, server, advanceMinutes };
}

export async function stopSystem(): Promise<void> {
  for (const stopPart of stopFunctions.splice(0).reverse()) await stopPart();
}
