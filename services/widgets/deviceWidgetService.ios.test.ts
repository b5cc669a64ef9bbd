import { createWidget } from "expo-widgets";

import {
  buildDocument,
  buildSharedSettings,
} from "@/dev/builders/displayBuilders";
import { displayStoreModule } from "@/modules/displayStore/displayStoreModule";

import { createDeviceWidgetService } from "./deviceWidgetService";
import { syncWidgetRegistration } from "./widgetRequests";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
jest.mock("./widgetRequests");
jest.mock("@/modules/displayStore/displayStoreModule", () => ({
  displayStoreModule: {
    ...jest
      .requireActual("@/dev/standIns/standInWidgetService")
      .createMemoryFiles(),
    reloadWidgets: jest.fn(),
    countWidgets: jest.fn(),
  },
}));

async function publishState(widgetCount: number) {
  jest.mocked(syncWidgetRegistration).mockClear();
  jest.mocked(displayStoreModule.reloadWidgets).mockClear();
  jest.mocked(displayStoreModule.countWidgets).mockResolvedValue(widgetCount);
  await createDeviceWidgetService("https://api.example.com").publish(
    buildSharedSettings(),
    buildDocument(),
  );
}

test("both layouts are stored as source text when the module loads", () => {
  expect(jest.mocked(createWidget).mock.calls).toEqual([
    ["HomeScreenWidget", expect.any(String)],
    ["LockScreenWidget", expect.any(String)],
  ]);
});

test("publishing reloads the timelines", async () => {
  await publishState(1);
  expect(displayStoreModule.reloadWidgets).toHaveBeenCalledTimes(1);
});

test("with a widget, the app leaves the registration to the extension", async () => {
  await publishState(1);
  expect(syncWidgetRegistration).not.toHaveBeenCalled();
});

test("without a widget, the app withdraws the registration", async () => {
  await publishState(0);
  expect(syncWidgetRegistration).toHaveBeenCalledWith(
    expect.anything(),
    [],
    expect.any(Number),
  );
});
