// The app's Jest tests replace the sheet library, so it is exercised here.
import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import { startSystem, stopSystem } from "./support/system";

afterEach(stopSystem);

async function openNearestSheet() {
  const system = await startSystem("all-open", { position: null });
  const { page } = system;
  const nearestButton = page.getByRole("button", { name: "Nearest" });
  const sheet = page.getByRole("dialog");
  await system.launchApp();
  await nearestButton.click();
  // A trial click waits until the sheet has stopped moving.
  await sheet.getByRole("button", { name: "Cancel" }).click({ trial: true });
  return { ...system, nearestButton, sheet };
}

test("a sheet opens again after a press on its backdrop closed it", async () => {
  const { page, sheet, nearestButton } = await openNearestSheet();
  await page.mouse.click(100, 200);
  await sheet.waitFor({ state: "detached" });
  await nearestButton.click();
  expect(await sheet.innerText()).toContain("Nearest is unavailable");
});

test("a sheet that is shown again while it closes stays usable", async () => {
  const { page, sheet } = await openNearestSheet();
  await sheet.getByRole("button", { name: "Try again" }).click();
  await page.clock.runFor(2000);
  await sheet.getByRole("button", { name: "Cancel" }).click();
  await sheet.waitFor({ state: "detached" });
  expect(await page.getByRole("heading").first().innerText()).toBe("Bridges");
});

test("the Control Center button closes an open sheet", async () => {
  const { page, sheet, updateDevice } = await openNearestSheet();
  await updateDevice({
    position: { lat: 45.24, lng: -74.12 },
    nearestRequestedAtMs: TEST_NOW_MS,
  });
  await sheet.waitFor({ state: "detached" });
  expect(await page.getByRole("heading").first().innerText()).toBe("Larocque");
});
