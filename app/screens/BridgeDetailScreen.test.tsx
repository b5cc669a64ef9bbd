import type { Bridge } from "@bascule/domain/schemas/bridge";
import { screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  buildBridge,
  buildClosedBridge,
  buildClosure,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import { pressControl, renderApp } from "@/dev/testing/renderApp";

function renderDetail(bridge: Bridge = buildBridge()) {
  return renderApp({
    url: `bascule://bridge/${bridge.id}`,
    snapshot: { bridges: [bridge] },
  });
}

function getStatusCard() {
  return within(screen.getByTestId("status-card"));
}

test("opens from a row of the list", async () => {
  await renderApp();
  await pressControl(/^Carlton St/);
  expect(screen.getByText(/St\. Catharines\s· Bridge 3A/)).toBeOnTheScreen();
});

test("shows the estimate and its range for a closed bridge", async () => {
  await renderDetail(buildClosedBridge());
  expect(getStatusCard().getByText("~7 min")).toBeOnTheScreen();
  expect(
    getStatusCard().getByText(/^Usually \d\d:19–\d\d:24$/),
  ).toBeOnTheScreen();
});

test("shows the history result below a tracked headline", async () => {
  await renderDetail(buildClosedBridge({ trackedReopenAt: getTestInstant(3) }));
  expect(getStatusCard().getByText("~3 min")).toBeOnTheScreen();
  expect(
    getStatusCard().getByText(/^From past closures: around \d\d:21$/),
  ).toBeOnTheScreen();
});

test("says that a bridge with too few closures has no estimate", async () => {
  await renderDetail(buildClosedBridge({ predictedReopenAt: null }));
  expect(getStatusCard().getByText("No estimate yet")).toBeOnTheScreen();
});

test("shows the next announced lift of an open bridge", async () => {
  await renderDetail(buildBridge({ nextLiftAt: getTestInstant(40) }));
  expect(getStatusCard().getByText(/^Next ship ~\d\d:54$/)).toBeOnTheScreen();
});

test("lists planned maintenance", async () => {
  const maintenanceWindows = [
    { startsAt: getTestInstant(60), endsAt: getTestInstant(120) },
  ];
  await renderDetail(buildBridge({ maintenanceWindows }));
  expect(screen.getByText("Planned maintenance")).toBeOnTheScreen();
});

test("says when there are no closures yet", async () => {
  await renderDetail();
  expect(screen.getByText("No closures yet")).toBeOnTheScreen();
});

test("lists a closure when it ends", async () => {
  const app = await renderDetail();
  await app.emitEvent({ type: "closure.ended", closure: buildClosure() });
  expect(screen.getByText("14 min")).toBeOnTheScreen();
});

test("gives no duration for a closure that was not fully observed", async () => {
  const app = await renderDetail();
  const closure = buildClosure({ durationSec: null });
  await app.emitEvent({ type: "closure.ended", closure });
  expect(screen.getByText("Not timed")).toBeOnTheScreen();
});

test("plays a haptic for the star", async () => {
  const { device } = await renderDetail();
  await pressControl("Follow this bridge");
  expect(device.getState().hapticCount).toBe(1);
});

test("announces a status change to a screen reader", async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const app = await renderDetail();
  announce.mockClear();
  await app.updateBridge(buildClosedBridge());
  expect(announce.mock.calls).toEqual([
    ["Carlton St. Closed, 6 min so far, reopens in about 7 minutes."],
  ]);
});

test("changes to the bridge of a second link", async () => {
  const app = await renderDetail();
  await app.openUrl("bascule://bridge/larocque");
  expect(screen.getByRole("heading", { name: "Larocque" })).toBeOnTheScreen();
});

test("leads from an unknown bridge id to the list", async () => {
  await renderApp({ url: "bascule://bridge/no-such-bridge" });
  await pressControl("See all bridges");
  expect(screen.getByRole("heading", { name: "Bridges" })).toBeOnTheScreen();
});

test("does not take the id of an object property for a bridge", async () => {
  await renderApp({ url: "bascule://bridge/constructor" });
  expect(screen.getByText("Bridge not found")).toBeOnTheScreen();
});
