import type { Locator, Page } from "playwright-core";

import type { DeviceState } from "@/dev/standIns/simulatedDevice";
import { waitUntil } from "@/dev/testing/waitUntil";

import type { System } from "./system";

/** The rows of the Bridges tab whose spoken label starts with `labelPattern`. */
export function getBridgeRows(
  page: Page,
  labelPattern = String.raw`.+\. (Open|Clos|Unknown)`,
): Locator {
  return page.getByRole("button", { name: new RegExp(`^${labelPattern}`) });
}

/** Waits until an element shows `text`, then returns all the visible text. */
export async function readScreenWith(
  page: Page,
  text: string,
): Promise<string> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page.locator("body").innerText();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function chooseSetting(
  page: Page,
  setting: string,
  option: string,
): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: setting }).click();
  await page.getByRole("radio", { name: option }).click();
}

export async function listSubscribedBridgeIds({
  server,
}: System): Promise<string[]> {
  const rows = await server.database
    .selectFrom("subscriptions")
    .select("bridgeId")
    .execute();
  return rows.map(({ bridgeId }) => bridgeId);
}

/** Taps Notify on the bridge's detail screen, and waits for the server to store it. */
export async function turnOnNotify(
  system: System,
  bridgeId: string,
): Promise<void> {
  await system.launchApp(`/bridge/${bridgeId}`);
  await system.page.getByRole("switch", { name: "Notify" }).click();
  await waitUntil(async () =>
    (await listSubscribedBridgeIds(system)).includes(bridgeId),
  );
}

export function waitForDevice(
  system: System,
  isExpected: (device: DeviceState) => boolean,
): Promise<DeviceState> {
  return waitUntil(async () => {
    const device = await system.getDevice();
    return isExpected(device) ? device : null;
  });
}
