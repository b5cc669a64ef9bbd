import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import { getBridgeRows, readScreenWith } from "./support/actions";
import { startSystem, stopSystem } from "./support/system";

afterEach(stopSystem);

const NEAR_LAROCQUE = { lat: 45.24, lng: -74.12 };
const BUTTON_PRESS = { nearestRequestedAtMs: TEST_NOW_MS };

test("from a cold start, the button opens the nearest bridge", async () => {
  const { page, launchApp } = await startSystem("all-open", {
    ...BUTTON_PRESS,
    locationPermission: "granted",
    position: NEAR_LAROCQUE,
  });
  await launchApp();
  await readScreenWith(page, "Last five closures");
  expect(await page.getByRole("heading").first().innerText()).toBe("Larocque");
});

test("without a location, the button opens the first followed bridge", async () => {
  const { page, launchApp, updateDevice } = await startSystem("all-open");
  await launchApp("/bridge/clarence-st");
  await page.getByRole("button", { name: "Follow this bridge" }).click();
  await launchApp("/settings");
  await updateDevice(BUTTON_PRESS);
  await readScreenWith(page, "Last five closures");
  expect(await page.getByRole("heading").first().innerText()).toBe(
    "Clarence St",
  );
});

test("without a location or a follow, the button opens Bridges and prompts for nothing", async () => {
  const { page, launchApp, updateDevice, getDevice } =
    await startSystem("all-open");
  await launchApp("/settings");
  await updateDevice(BUTTON_PRESS);
  await getBridgeRows(page).first().waitFor();
  expect(
    await page
      .getByRole("tab", { name: "Bridges" })
      .getAttribute("aria-selected"),
  ).toBe("true");
  expect((await getDevice()).permissionPrompts).toEqual([]);
});
