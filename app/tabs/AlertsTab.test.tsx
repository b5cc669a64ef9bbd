import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildAlert, getTestInstant } from "@/dev/builders/domainBuilders";
import { emitAlert } from "@/dev/standIns/deliverPush";
import {
  changeInBackground,
  getServerInstall,
  openPath,
  pressNotify,
  type RenderedApp,
} from "@/dev/testing/alertActions";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

const ALERTS_URL = "bascule://alerts";
const EMPTY_TEXT = "Tap Notify on a bridge to get alerts.";
const CLOSED_TITLE = "Carlton St closed";

async function renderSubscription() {
  const app = await renderApp();
  await pressNotify(app);
  await openPath(app, "alerts");
  return app;
}

async function renderScheduleEditor() {
  const app = await renderSubscription();
  await pressControl(/^Carlton St/);
  await pressControl("Only at certain times", "switch");
  return app;
}

function getServerOptions(app: RenderedApp) {
  return getServerInstall(app).subscriptions["carlton-st"];
}

test("without subscriptions, the tab says how to get alerts", async () => {
  await renderApp({ url: ALERTS_URL });
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

describe("the permission card", () => {
  test("is absent before the first prompt", async () => {
    await renderApp({ url: ALERTS_URL });
    expect(screen.queryByText("Notifications are off")).toBeNull();
  });

  test("links to system settings after a denial", async () => {
    const app = await renderApp({
      url: ALERTS_URL,
      device: { notificationPermission: "denied" },
    });
    await pressControl("Open system settings");
    expect(app.device.getState().openedUrls).toEqual(["app-settings:"]);
  });

  test("disappears on returning with permission", async () => {
    const app = await renderApp({
      url: ALERTS_URL,
      device: { notificationPermission: "denied" },
    });
    await changeInBackground(app, { notificationPermission: "granted" });
    expect(screen.queryByText("Notifications are off")).toBeNull();
  });

  test("offers the prompt when subscriptions exist and the system can ask", async () => {
    const app = await renderSubscription();
    await changeInBackground(app, { notificationPermission: "undetermined" });
    await pressControl("Allow notifications");
    expect(app.device.getState().notificationPermission).toBe("granted");
  });
});

describe("a subscription", () => {
  test("is paused by its switch, and removed from the server", async () => {
    const app = await renderSubscription();
    await pressControl("Alerts for Carlton St", "switch");
    expect(screen.getByText("Paused")).toBeOnTheScreen();
    expect(getServerOptions(app)).toBeUndefined();
  });

  test("is deleted by the accessibility action", async () => {
    const app = await renderSubscription();
    fireEvent(
      screen.getByRole("button", { name: /^Carlton St/ }),
      "accessibilityAction",
      { nativeEvent: { actionName: "delete" } },
    );
    await advanceTime(0);
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(getServerOptions(app)).toBeUndefined();
  });

  test("is deleted from its options", async () => {
    const app = await renderSubscription();
    await pressControl(/^Carlton St/);
    await pressControl("Delete");
    expect(getServerOptions(app)).toBeUndefined();
  });

  test("gains the early warning from its options", async () => {
    const app = await renderSubscription();
    await pressControl(/^Carlton St/);
    await pressControl("Early warning", "switch");
    expect(getServerOptions(app)?.includesClosingSoon).toBe(true);
  });
});

describe("the schedule", () => {
  test("starts as both weekday commutes", async () => {
    const app = await renderScheduleEditor();
    expect(getServerOptions(app)?.schedule).toEqual({
      weekdays: [1, 2, 3, 4, 5],
      timeRanges: [
        { startMinute: 7 * 60, endMinute: 9 * 60 },
        { startMinute: 16 * 60, endMinute: 18 * 60 },
      ],
    });
  });

  test("gains a day that is tapped", async () => {
    const app = await renderScheduleEditor();
    await pressControl("Saturday", "checkbox");
    expect(getServerOptions(app)?.schedule?.weekdays).toContain(6);
  });

  test("takes a time from the picker", async () => {
    const app = await renderScheduleEditor();
    await pressControl("End of period 2, 18:00");
    await pressControl("1 hour later");
    expect(getServerOptions(app)?.schedule?.timeRanges[1]?.endMinute).toBe(
      19 * 60,
    );
  });

  test("keeps its last range", async () => {
    await renderScheduleEditor();
    await pressControl("Remove period 2");
    expect(screen.queryByRole("button", { name: /^Remove/ })).toBeNull();
  });

  test("returns with its edits when it is turned off and on", async () => {
    const app = await renderScheduleEditor();
    await pressControl("Remove period 2");
    await pressControl("Only at certain times", "switch");
    await pressControl("Only at certain times", "switch");
    expect(getServerOptions(app)?.schedule?.timeRanges).toHaveLength(1);
  });
});

describe("the history", () => {
  test("shows an alert that arrives while the app runs", async () => {
    const app = await renderSubscription();
    await act(async () => emitAlert(app.device, buildAlert()));
    expect(screen.getByText(CLOSED_TITLE)).toBeOnTheScreen();
  });

  test("shows an alert that arrived while the app was not running", async () => {
    const app = await renderSubscription();
    const occurredAt = getTestInstant(-24 * 60);
    getServerInstall(app).alerts.push(buildAlert({ occurredAt }));
    await app.restart(ALERTS_URL);
    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
    expect(screen.getByText(CLOSED_TITLE)).toBeOnTheScreen();
  });

  test("shows an alert once when the push and the server both report it", async () => {
    const app = await renderSubscription();
    await act(async () => emitAlert(app.device, buildAlert()));
    getServerInstall(app).alerts.push(buildAlert());
    await changeInBackground(app, {});
    expect(screen.getAllByText(CLOSED_TITLE)).toHaveLength(1);
  });

  test("is available offline after a restart", async () => {
    const app = await renderSubscription();
    await act(async () => emitAlert(app.device, buildAlert()));
    await app.updateDevice({ isOnline: false });
    await app.restart(ALERTS_URL);
    expect(screen.getByText(CLOSED_TITLE)).toBeOnTheScreen();
  });
});

test("a row of the history opens its bridge", async () => {
  const app = await renderSubscription();
  const alert = buildAlert({ bridgeId: "main-st" });
  await act(async () => emitAlert(app.device, alert));
  await pressControl(/^Main St closed/);
  expect(screen.getByRole("heading", { name: "Main St" })).toBeOnTheScreen();
});
