import { chooseSetting, waitForDevice } from "./support/actions";
import { startSystem, stopSystem } from "./support/system";

afterEach(stopSystem);

const CARLTON_WEST_APPROACH = "43.19096,-79.20185";

test("when the default, Waze, is not installed, the system's maps app gets the bridge", async () => {
  const system = await startSystem("all-open");
  const { page } = system;
  await system.launchApp();
  await chooseSetting(page, "Navigation app", "Waze");
  await system.updateDevice({
    installedNavigationApps: ["apple", "google"],
    locationPermission: "granted",
  });

  await system.launchApp("/bridge/carlton-st");
  await page.getByRole("button", { name: "Navigate", exact: true }).click();
  await page.getByRole("button", { name: /Default/ }).click();

  const { openedUrls } = await waitForDevice(
    system,
    (device) => device.openedUrls.length > 0,
  );
  expect(openedUrls).toEqual([
    `maps://?daddr=${CARLTON_WEST_APPROACH}&dirflg=d`,
  ]);
});
