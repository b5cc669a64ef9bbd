import { buildClosedBridge } from "@/dev/builders/domainBuilders";
import {
  createSimulatedDevice,
  type DeviceState,
} from "@/dev/standIns/simulatedDevice";
import {
  createMemoryFiles,
  createStandInWidgetService,
} from "@/dev/standIns/standInWidgetService";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";
import { createDisplayStore } from "@/services/widgets/displayStore";

const POSITION = { lat: 43.1868, lng: -79.2155 };

async function launchApp(device: Partial<DeviceState> = {}, url?: string) {
  const store = createDisplayStore(createMemoryFiles());
  const widgets = createStandInWidgetService(
    createSimulatedDevice(),
    "https://api.example.com",
    store,
  );
  const app = await renderApp({ device, url, services: { widgets } });
  await advanceTime(0);
  return { ...app, store };
}

test("a status change reaches the stored document", async () => {
  const { store, updateBridge } = await launchApp();
  await updateBridge(buildClosedBridge());
  expect((await store.document.read())?.bridges[1].forms[0].status).toBe(
    "closed",
  );
});

test("the stored document follows the app's language", async () => {
  const { store, updateDevice } = await launchApp();
  await updateDevice({ languageCodes: ["fr"] });
  expect((await store.document.read())?.bridges[1].name).toBe("Rue Carlton");
});

test("a new follow reaches the stored settings", async () => {
  const { store } = await launchApp({}, "bascule://bridge/carlton-st");
  await pressControl("Follow this bridge");
  expect((await store.settings.read())?.followedBridgeIds).toEqual([
    "carlton-st",
  ]);
});

test("the location is stored when it is permitted", async () => {
  const { store } = await launchApp({
    locationPermission: "granted",
    position: POSITION,
  });
  expect((await store.settings.read())?.lastLocation).toEqual(POSITION);
});

test("a launch without a fix keeps the stored location", async () => {
  const { store, updateDevice, restart } = await launchApp({
    locationPermission: "granted",
    position: POSITION,
  });
  await updateDevice({ position: null });
  await restart();
  expect((await store.settings.read())?.lastLocation).toEqual(POSITION);
});

test("a withdrawn permission deletes the stored location", async () => {
  const { store, updateDevice, restart } = await launchApp({
    locationPermission: "granted",
    position: POSITION,
  });
  await updateDevice({ locationPermission: "denied" });
  await restart();
  expect((await store.settings.read())?.lastLocation).toBeNull();
});
