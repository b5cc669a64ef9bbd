import { MINUTE_MS } from "@bascule/domain/time/durations";
import { screen } from "@testing-library/react-native";

import {
  buildClosedBridge,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import { buildVesselClosure } from "@/dev/builders/trafficBuilders";
import {
  advanceTime,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from "@/dev/testing/renderApp";

function renderClosedBridge(
  bridgeId = "carlton-st",
  snapshot: RenderAppOptions["snapshot"] = {
    bridges: [buildClosedBridge({ id: bridgeId })],
  },
) {
  return renderApp({ url: `bascule://bridge/${bridgeId}`, snapshot });
}

test("an open bridge lists no other crossings", async () => {
  await renderApp({ url: "bascule://bridge/carlton-st" });
  expect(screen.queryByText("Other crossings")).toBeNull();
});

test("a lift bridge is listed with its status, distance and direction", async () => {
  await renderClosedBridge();
  expect(
    screen.getByLabelText("Lakeshore Rd. Open, 2.9 km north."),
  ).toBeOnTheScreen();
});

test("a fixed crossing is listed as never lifting", async () => {
  await renderClosedBridge();
  expect(
    screen.getByLabelText("Garden City Skyway. Never lifts, 2.8 km south."),
  ).toBeOnTheScreen();
});

test("the bridge that the cause vessel reaches next is marked", async () => {
  await renderClosedBridge("carlton-st", buildVesselClosure());
  expect(
    screen.getByLabelText(/^Queenston St\..*Same ship gets here next/),
  ).toBeOnTheScreen();
});

test("an expired vessel position marks no bridge", async () => {
  await renderClosedBridge(
    "carlton-st",
    buildVesselClosure({ reportedAt: getTestInstant(-16) }),
  );
  expect(screen.queryByLabelText(/Same ship/)).toBeNull();
});

test("a stale bridge is not offered as open", async () => {
  const app = await renderClosedBridge();
  await app.updateDevice({ isOnline: false });
  await advanceTime(6 * MINUTE_MS);
  expect(
    screen.getByLabelText(/^Lakeshore Rd\. Unknown, 2\.9 km/),
  ).toBeOnTheScreen();
});

test("pressing a lift bridge opens its detail", async () => {
  await renderClosedBridge();
  await pressControl(/^Lakeshore Rd\./);
  expect(
    screen.getByRole("heading", { name: "Lakeshore Rd" }),
  ).toBeOnTheScreen();
});

test("a crossing's Navigate button leads to that crossing", async () => {
  const { device } = await renderClosedBridge();
  await pressControl("Navigate to Garden City Skyway");
  await pressControl("Waze");
  expect(device.getState().openedUrls).toEqual([
    "waze://?ll=43.16728,-79.1952&navigate=yes",
  ]);
});

test("Sainte-Catherine says that it has no other crossing", async () => {
  await renderClosedBridge("sainte-catherine");
  expect(screen.getByText("No other crossing")).toBeOnTheScreen();
});

test("a rail-only bridge says that it has no road", async () => {
  await renderClosedBridge("cp-railway-7a");
  expect(screen.getByText("No road on this bridge")).toBeOnTheScreen();
});
