import { PALETTES } from "@bascule/domain/display/palette";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { getDevicePushTokenAsync } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { AppRegistry, NativeModules } from "react-native";

import {
  buildDocument,
  buildSharedSettings,
} from "@/dev/builders/displayBuilders";
import {
  buildClosedBridge,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";
import { displayStoreModule } from "@/modules/displayStore/displayStoreModule";

import { androidDisplayStore as store } from "./deviceAndroidWidgetHost";
import {
  refreshAndroidWidgets,
  registerAndroidWidgets,
} from "./deviceAndroidWidgets";
import { WidgetConfigurationRoot } from "./deviceWidgetConfiguration";

// The library's JavaScript runs for real, down to the tree that its Java code draws.
jest.mock("react-native-android-widget", () => {
  jest.requireActual("react-native").NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual("react-native-android-widget");
});
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({ getDevicePushTokenAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("@/modules/displayStore/displayStoreModule", () => ({
  displayStoreModule: {
    ...jest
      .requireActual("@/dev/standIns/standInWidgetService")
      .createMemoryFiles(),
    scheduleWidgetUpdate: jest.fn(),
  },
}));
const mockClient = { get: jest.fn(), put: jest.fn(), delete: jest.fn() };
jest.mock("axios", () => ({
  create: () => mockClient,
  isAxiosError: () => true,
}));

type WidgetTree = { props: Record<string, unknown>; children: WidgetTree[] };

const WIDGET_ID = 7;
const WIDGET_INFO = {
  widgetName: "BridgeWidget",
  widgetId: WIDGET_ID,
  width: 164,
  height: 164,
  screenInfo: {
    screenHeightDp: 900,
    screenWidthDp: 400,
    density: 3,
    densityDpi: 480,
  },
};
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

function getDrawnTree(appearance = "light"): WidgetTree {
  return drawWidgetById.mock.lastCall[0][appearance];
}

function listTexts(
  { props, children }: WidgetTree = getDrawnTree(),
): unknown[] {
  return [props.text ?? [], ...children.map(listTexts)].flat();
}

async function runWidgetTask(widgetAction: string) {
  const registerHeadlessTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation(() => {});
  registerAndroidWidgets();
  await registerHeadlessTask.mock.lastCall![1]()({
    ...WIDGET_INFO,
    widgetAction,
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: TEST_NOW_MS });
  getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
  Object.values(mockClient).forEach((method) =>
    method.mockResolvedValue({ data: buildDocument([buildClosedBridge()]) }),
  );
  await store.settings.write(buildSharedSettings());
  await store.document.write(buildDocument());
  await store.registrationRecord.remove();
  await store.openSelection(WIDGET_ID).write("carlton-st");
});

test.each(["light", "dark"] as const)(
  "a push draws the fetched status in the %s appearance",
  async (appearance) => {
    await refreshAndroidWidgets();
    expect(getDrawnTree(appearance).props.backgroundColor).toBe(
      PALETTES[appearance].status.closed.tint,
    );
  },
);

test("a tap opens the widget's bridge", async () => {
  await refreshAndroidWidgets();
  expect(getDrawnTree().props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "bascule://bridge/carlton-st" },
  });
});

test("the next update is scheduled at the stale time, in device time", async () => {
  await store.settings.write(buildSharedSettings({ clockOffsetMs: 1000 }));
  await refreshAndroidWidgets();
  expect(displayStoreModule.scheduleWidgetUpdate).toHaveBeenLastCalledWith(
    WIDGET_ID,
    getTestTimeMs(5) + 1 - 1000,
  );
});

test("an offline update after the stale time turns the widget grey", async () => {
  mockClient.get.mockRejectedValue(new Error("Network Error"));
  jest.setSystemTime(getTestTimeMs(6));
  await runWidgetTask("WIDGET_UPDATE");
  expect(getDrawnTree().props.backgroundColor).toBe(
    PALETTES.light.status.unknown.tint,
  );
});

test("before the first launch the widget asks to open the app", async () => {
  await store.settings.remove();
  await runWidgetTask("WIDGET_ADDED");
  expect(listTexts()).toEqual(["No status yet", "Tap to open Bascule."]);
});

test.each([
  [64, ["Main St"]],
  [110, ["Main St", "Larocque"]],
  [164, ["Main St", "Larocque", "Clarence St"]],
])("a follows widget %d dp high shows %j", async (height, expected) => {
  await store.settings.write(
    buildSharedSettings({
      followedBridgeIds: ["main-st", "larocque", "clarence-st"],
    }),
  );
  await store.openSelection(WIDGET_ID).write("follows");
  getWidgetInfo.mockResolvedValue([{ ...WIDGET_INFO, height }]);
  await runWidgetTask("WIDGET_RESIZED");
  expect(
    listTexts().filter((text) => !/^(Open|as of)/.test(String(text))),
  ).toEqual(expected);
});

describe.each(["carlton-st", "follows"])("a current %s widget", (selection) => {
  test.each([
    [130, 50],
    [164, 110],
    [164, 164],
    [340, 64],
    [340, 300],
  ])("of %d × %d dp says once when it was read", async (width, height) => {
    await store.settings.write(
      buildSharedSettings({ followedBridgeIds: ["main-st", "larocque"] }),
    );
    await store.openSelection(WIDGET_ID).write(selection);
    getWidgetInfo.mockResolvedValue([{ ...WIDGET_INFO, width, height }]);
    await runWidgetTask("WIDGET_RESIZED");
    expect(
      listTexts()
        .join()
        .match(/as of \d\d:\d\d/g),
    ).toHaveLength(1);
  });
});

describe("a first widget without an install on the server", () => {
  const listPutPaths = () => mockClient.put.mock.calls.map(([path]) => path);
  const getToken = jest.mocked(getDevicePushTokenAsync);

  beforeEach(() => {
    getToken.mockResolvedValue({ type: "android", data: "fcm-token" });
    mockClient.put.mockRejectedValueOnce({
      response: { data: { code: "install_not_found", message: "Not found" } },
    });
  });

  test("creates the install with the FCM token", async () => {
    await runWidgetTask("WIDGET_ADDED");
    expect(mockClient.put).toHaveBeenCalledWith(
      "/install",
      { pushToken: "fcm-token", platform: "android", locale: "en" },
      {
        headers: { Authorization: `Bearer ${buildSharedSettings().installId}` },
      },
    );
  });

  test("registers its bridge after the install", async () => {
    await runWidgetTask("WIDGET_ADDED");
    expect(listPutPaths()).toEqual([
      "/install/widgets",
      "/install",
      "/install/widgets",
    ]);
  });

  test("creates no install without a token", async () => {
    getToken.mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));
    await runWidgetTask("WIDGET_ADDED");
    expect(listPutPaths()).not.toContain("/install");
  });

  test("creates no install after Clear my data", async () => {
    getToken.mockImplementation(async () => {
      await store.settings.remove();
      return { type: "android", data: "fcm-token" };
    });
    await runWidgetTask("WIDGET_ADDED");
    expect(listPutPaths()).not.toContain("/install");
  });
});

test("a registration that fails offline creates no install", async () => {
  mockClient.put.mockRejectedValue(new Error("Network Error"));
  await runWidgetTask("WIDGET_ADDED");
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test("a placed widget starts the 15-minute background task", async () => {
  await runWidgetTask("WIDGET_ADDED");
  expect(registerTaskAsync).toHaveBeenCalledWith(
    jest.mocked(defineTask).mock.lastCall![0],
    { minimumInterval: 15 },
  );
});

test("the background task fetches and redraws", async () => {
  registerAndroidWidgets();
  await (jest.mocked(defineTask).mock.lastCall![1] as () => Promise<unknown>)();
  expect(listTexts()).toContain("Closed");
});

test("removing the last widget stops the background task", async () => {
  getWidgetInfo.mockResolvedValue([]);
  await runWidgetTask("WIDGET_DELETED");
  expect(unregisterTaskAsync).toHaveBeenCalled();
});

describe("the configuration screen", () => {
  const setResult = jest.fn();

  async function openScreen() {
    render(
      <WidgetConfigurationRoot
        widgetInfo={WIDGET_INFO}
        renderWidget={jest.fn()}
        setResult={setResult}
      />,
    );
    await screen.findAllByRole("radio");
  }

  async function chooseOption(name: string) {
    await act(async () => fireEvent.press(screen.getByRole("radio", { name })));
  }

  test("it offers Nearest, the follows and the 15 bridges", async () => {
    await openScreen();
    expect(screen.getAllByRole("radio")).toHaveLength(17);
  });

  test("it marks the current choice, in the app's language", async () => {
    await store.settings.write(buildSharedSettings({ locale: "fr" }));
    await openScreen();
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /Rue Carlton/,
    );
  });

  test("a choice draws that bridge and closes the screen", async () => {
    await openScreen();
    await chooseOption("Clarence St");
    expect(listTexts()).toContain("Clarence St");
    expect(setResult).toHaveBeenCalledWith("ok");
  });

  test("a choice starts the widget task at once", async () => {
    await openScreen();
    await chooseOption("Clarence St");
    expect(displayStoreModule.scheduleWidgetUpdate).toHaveBeenLastCalledWith(
      WIDGET_ID,
      Date.now(),
    );
  });

  test("the task that follows a choice registers that bridge", async () => {
    await openScreen();
    await chooseOption("Clarence St");
    await runWidgetTask("WIDGET_UPDATE");
    expect(mockClient.put.mock.lastCall[1].bridgeIds).toEqual(["clarence-st"]);
  });

  test("a failed save is shown", async () => {
    await openScreen();
    jest
      .spyOn(displayStoreModule, "writeFile")
      .mockRejectedValueOnce(new Error("No space left"));
    await chooseOption("Clarence St");
    expect(
      screen.getByText("Your choice could not be saved. Try again."),
    ).toBeTruthy();
  });
});
