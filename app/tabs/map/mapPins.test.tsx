import { MINUTE_MS } from "@bascule/domain/time/durations";
import { fireEvent, screen, within } from "@testing-library/react-native";

import { buildClosedBridge } from "@/dev/builders/domainBuilders";
import { advanceTime, pressControl } from "@/dev/testing/renderApp";
import { getMapCamera, renderMap } from "@/dev/testing/renderMap";

const WITHOUT_LOCATION = { locationPermission: "denied" } as const;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function getPin(name: RegExp) {
  return within(screen.getByRole("button", { name }));
}

function getCallout() {
  return within(screen.getByTestId("bridge-callout"));
}

test("a pin shows the symbol of its bridge's status", async () => {
  await renderMap({ snapshot: { bridges: [buildClosedBridge()] } });
  expect(
    getPin(/^Carlton St\. Closed/).getByTestId(
      "status-symbol-closed",
      INCLUDE_HIDDEN,
    ),
  ).toBeTruthy();
});

test("a pin follows a status change", async () => {
  const app = await renderMap();
  await app.updateBridge(buildClosedBridge());
  expect(
    screen.getByRole("button", { name: /^Carlton St\. Closed/ }),
  ).toBeOnTheScreen();
});

test("a cluster shows its most restrictive status", async () => {
  await renderMap({
    snapshot: { bridges: [buildClosedBridge()] },
    device: WITHOUT_LOCATION,
  });
  expect(
    getPin(/^Welland Canal\. /).getByTestId(
      "status-symbol-closed",
      INCLUDE_HIDDEN,
    ),
  ).toBeTruthy();
});

test("pressing a cluster zooms in to its bridges", async () => {
  await renderMap({ device: WITHOUT_LOCATION });
  await pressControl(/^Welland Canal\. /);
  expect(
    screen.getByRole("button", { name: /^Highway 20\. Open/ }),
  ).toBeOnTheScreen();
});

test("the callout of a pin leads to Bridge detail", async () => {
  await renderMap();
  await pressControl(/^Carlton St\./);
  fireEvent.press(getCallout().getByRole("button", { name: /^Carlton St\./ }));
  await advanceTime(1000);
  expect(screen.getByRole("heading", { name: "Carlton St" })).toBeOnTheScreen();
});

test("the shared pin of 7A and 7B opens a callout with both", async () => {
  await renderMap({ device: { position: { lat: 45.4, lng: -73.67 } } });
  await pressControl(/^2 bridges\. CP Railway Bridge 7A/);
  expect(
    getCallout().getAllByRole("button", { name: /^CP Railway Bridge 7[AB]/ }),
  ).toHaveLength(2);
});

test("a screen reader's activation opens the callout", async () => {
  await renderMap();
  fireEvent(
    screen.getByRole("button", { name: /^Carlton St\./ }),
    "accessibilityAction",
  );
  expect(screen.getByTestId("bridge-callout")).toBeOnTheScreen();
});

test("pressing the map closes the callout", async () => {
  await renderMap();
  await pressControl(/^Carlton St\./);
  fireEvent.press(screen.getByTestId("map-background"));
  expect(screen.queryByTestId("bridge-callout")).toBeNull();
});

test("a canal button moves the map to that canal", async () => {
  await renderMap();
  await pressControl("Montréal area");
  expect(getMapCamera().center.lng).toBeCloseTo(-73.8, 1);
});

test("the canal in view is the selected one", async () => {
  await renderMap();
  expect(screen.getByRole("button", { name: "Welland Canal" })).toBeSelected();
});

test("Show all bridges returns to the whole system", async () => {
  await renderMap();
  await pressControl("Show all bridges");
  expect(
    screen.getByRole("button", { name: /^Montréal area\. / }),
  ).toBeOnTheScreen();
});

test("the small map on Bridge detail opens the Map tab at that bridge", async () => {
  await renderMap({ url: "bascule://bridge/larocque" });
  await pressControl("Show Larocque on the map");
  expect(getCallout().getByText("Larocque")).toBeOnTheScreen();
});

test("the driver's location does not move the map away from a linked bridge", async () => {
  await renderMap({ url: "bascule://map?bridgeId=larocque" });
  expect(getMapCamera().center.lng).toBeCloseTo(-74.11479);
});

test("a linked bridge that arrives after another bridge gets its callout", async () => {
  const app = await renderMap({
    url: "bascule://map?bridgeId=larocque",
    feedFault: "silent",
  });
  await app.updateBridge(buildClosedBridge({ id: "carlton-st" }));
  await app.updateBridge(buildClosedBridge({ id: "larocque" }));
  expect(getCallout().getByText("Larocque")).toBeOnTheScreen();
});

test("a link to an unknown bridge opens no callout", async () => {
  await renderMap({ url: "bascule://map?bridgeId=constructor" });
  expect(screen.queryByTestId("bridge-callout")).toBeNull();
});

test("the map shows the offline banner", async () => {
  const app = await renderMap();
  await app.updateDevice({ isOnline: false });
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test("pins turn unknown after 5 minutes offline", async () => {
  const app = await renderMap();
  await app.updateDevice({ isOnline: false });
  await advanceTime(6 * MINUTE_MS);
  expect(
    screen.getByRole("button", { name: /^Carlton St\. Unknown/ }),
  ).toBeOnTheScreen();
});

test("without any bridge data, the tab offers to try again", async () => {
  await renderMap({ feedFault: "unreachable" });
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
