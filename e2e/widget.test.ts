import { PALETTES } from "@bascule/domain/display/palette";
import { buildDisplayStatus } from "@bascule/domain/displayStatus/displayStatus";
import { buildWidgetContent } from "@bascule/domain/displayStatus/widgetContent";
import type { DevicePlatform } from "@bascule/domain/schemas/install";

import { buildSharedSettings } from "@/dev/builders/displayBuilders";
import { createPushToken } from "@/dev/push/installClient";
import {
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import { createSimulatedDevice } from "@/dev/standIns/simulatedDevice";
import {
  createMemoryFiles,
  createStandInWidgetService,
} from "@/dev/standIns/standInWidgetService";
import { renderAndroidWidgetHtml } from "@/dev/surfaces/androidWidgetHtml";
import { renderIosWidget } from "@/dev/surfaces/iosWidgetTree";
import { listTexts } from "@/dev/surfaces/layoutNode";
import { getSurfaceBackground } from "@/dev/surfaces/modifierHtml";
import { createDisplayStore } from "@/services/widgets/displayStore";
import { refreshDocument } from "@/services/widgets/widgetRequests";

const RED_TINT = PALETTES.light.status.closed.tint;

let server: PushTestServer;

beforeEach(async () => {
  server = await startPushTestServer();
});

afterEach(() => server.stop());

/** Launches the app once with a widget for `selection`, and then terminates it. */
async function addWidget(selection: string, platform: DevicePlatform = "ios") {
  const install = await server.createInstall({ platform });
  const store = createDisplayStore(createMemoryFiles());
  const device = createSimulatedDevice({ widgetSelections: [selection] });
  const settings = buildSharedSettings({
    installId: install.installId,
    lastLocation: { lat: 42.886, lng: -79.25 },
  });
  const { bridges } = await server.getSnapshot();
  const document = buildDisplayStatus({
    bridges,
    locale: "en",
    nowMs: server.clock(),
  });
  await createStandInWidgetService(device, server.url, store).publish(
    settings,
    document,
  );

  const listPushes = () => [
    ...server.apns.deliveries,
    ...server.fcm.deliveries,
  ];
  return {
    install,
    listPushes,
    /** What the widget shows once it has fetched for each push, and for nothing else. */
    async getContentAfterPushes() {
      await Promise.all(listPushes().map(() => refreshDocument(store)));
      return buildWidgetContent(
        { document: (await store.document.read())!, settings },
        selection,
        server.clock(),
      );
    },
  };
}

describe("acceptance check 10: a widget for Clarence St", () => {
  test("is red after one push when the bridge closes", async () => {
    const widget = await addWidget("clarence-st");

    await server.changeStatus("closed", "clarence-st");

    expect(widget.listPushes()).toMatchObject([
      { token: widget.install.pushToken, pushType: "background" },
    ]);
    const tree = renderIosWidget(await widget.getContentAfterPushes(), {
      widgetFamily: "systemSmall",
    });
    expect(getSurfaceBackground(tree.props.modifiers!)).toBe(RED_TINT);
    expect(listTexts(tree)).toEqual([
      "Closed",
      "Clarence St",
      "No estimate yet",
    ]);
  });

  test("is red on Android after one push when the bridge closes", async () => {
    const widget = await addWidget("clarence-st", "android");

    await server.changeStatus("closed", "clarence-st");

    expect(widget.listPushes()).toHaveLength(1);
    const content = await widget.getContentAfterPushes();
    expect(
      renderAndroidWidgetHtml(content, { width: 164, height: 164 }, "light"),
    ).toContain(`background:${RED_TINT}`);
  });

  test("gets a WidgetKit push when the extension has registered its own token", async () => {
    const widget = await addWidget("clarence-st");
    const widgetToken = createPushToken();
    await widget.install.registerWidgets(["clarence-st"], widgetToken);

    await server.changeStatus("closed", "clarence-st");

    expect(widget.listPushes()).toMatchObject([
      { token: widgetToken, pushType: "widgets" },
    ]);
  });

  test("gets no push when another bridge closes", async () => {
    const widget = await addWidget("clarence-st");

    await server.changeStatus("closed", "main-st");

    expect(widget.listPushes()).toEqual([]);
  });
});

test("the server never learns the bridge of a Nearest widget", async () => {
  const widget = await addWidget("nearest");

  await server.changeStatus("closed", "clarence-st");

  expect(widget.listPushes()).toEqual([]);
});
