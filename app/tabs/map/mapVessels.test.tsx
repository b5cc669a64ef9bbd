import type { Vessel } from "@bascule/domain/schemas/vessel";
import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import { fireEvent, screen, within } from "@testing-library/react-native";

import * as bridgePinModule from "@/components/BridgePin";
import * as bridgeRowModule from "@/components/BridgeRow";
import * as vesselHullModule from "@/components/VesselHull";
import { buildVessel, getTestInstant } from "@/dev/builders/domainBuilders";
import { buildVesselClosure } from "@/dev/builders/trafficBuilders";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";
import { renderMap } from "@/dev/testing/renderMap";

afterEach(() => jest.restoreAllMocks());

function renderVessel(overrides: Partial<Vessel> = {}) {
  return renderMap({ snapshot: { vessels: [buildVessel(overrides)] } });
}

async function openVesselSheet(overrides: Partial<Vessel> = {}) {
  const app = await renderVessel(overrides);
  await pressControl(
    overrides.name === null ? "Unidentified ship" : "Northern Lark",
  );
  return app;
}

function getHullRotation(): string {
  return screen.getByTestId("hull").props.style.transform[0].rotate;
}

describe("a vessel marker", () => {
  test("is rotated to the heading", async () => {
    await renderVessel({ headingDeg: 159 });
    expect(getHullRotation()).toBe("159deg");
  });

  test("is highlighted while its vessel closes a bridge", async () => {
    await renderMap({ snapshot: buildVesselClosure() });
    expect(screen.getByTestId("highlighted-hull")).toBeOnTheScreen();
  });

  test("loses its highlight when the closure is stale", async () => {
    const app = await renderMap({ snapshot: buildVesselClosure() });
    await app.updateDevice({ isOnline: false });
    await advanceTime(6 * MINUTE_MS);
    expect(screen.getByTestId("hull")).toBeOnTheScreen();
  });

  test("is halfway to a new report after 1 second", async () => {
    const app = await renderVessel({ headingDeg: 160 });
    await app.emitEvent({
      type: "vessel.moved",
      vessel: buildVessel({ headingDeg: 180 }),
    });
    await advanceTime(SECOND_MS);
    expect(getHullRotation()).toBe("170deg");
  });

  test("starts each move where the previous one ended", async () => {
    const app = await renderVessel({ headingDeg: 100 });
    const reportHeading = (headingDeg: number) =>
      app.emitEvent({
        type: "vessel.moved",
        vessel: buildVessel({ headingDeg }),
      });
    await reportHeading(160);
    await advanceTime(3 * SECOND_MS);
    await reportHeading(180);
    await advanceTime(SECOND_MS);
    expect(getHullRotation()).toBe("170deg");
  });

  test("stops at a new report", async () => {
    const app = await renderVessel({ headingDeg: 160 });
    await app.emitEvent({
      type: "vessel.moved",
      vessel: buildVessel({ headingDeg: 180 }),
    });
    await advanceTime(3 * SECOND_MS);
    expect(getHullRotation()).toBe("180deg");
  });

  test("leaves the map when its position expires", async () => {
    await renderVessel({ reportedAt: getTestInstant(-14.5) });
    await advanceTime(MINUTE_MS);
    expect(screen.queryByTestId("hull")).toBeNull();
  });
});

test("a vessel update renders only that marker, and no pin or list row", async () => {
  const renderHull = jest.spyOn(vesselHullModule, "VesselHull");
  const renderPin = jest.spyOn(bridgePinModule, "BridgePin");
  const renderRow = jest.spyOn(bridgeRowModule, "BridgeRow");
  const spies = [renderHull, renderPin, renderRow];
  const otherVessel = buildVessel({ mmsi: "316000002", headingDeg: 10 });
  const app = await renderApp({
    snapshot: { vessels: [buildVessel(), otherVessel] },
  });
  await pressControl("Map", "tab");
  for (const spy of spies) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  await app.emitEvent({
    type: "vessel.moved",
    vessel: { ...otherVessel, lat: 43.196 },
  });
  await advanceTime(2 * SECOND_MS);

  const renderedHeadings = renderHull.mock.calls.map(
    ([props]) => props.headingDeg,
  );
  expect(new Set(renderedHeadings)).toEqual(new Set([10]));
  expect(renderPin).not.toHaveBeenCalled();
  expect(renderRow).not.toHaveBeenCalled();
});

test("a closed bridge's callout opens the sheet of the ship beneath its pin", async () => {
  await renderMap({ snapshot: buildVesselClosure() });
  await pressControl(/^Carlton St\./);
  const callout = within(screen.getByTestId("bridge-callout"));
  fireEvent.press(callout.getByText("Northern Lark"));
  await advanceTime(SECOND_MS);
  expect(screen.getByText("Last position")).toBeOnTheScreen();
});

test("the map says so when the server has no ship positions", async () => {
  const app = await renderMap();
  app.feed.hasVesselPositions = false;
  await advanceTime(MINUTE_MS);
  expect(screen.getByText("Ship positions unavailable")).toBeOnTheScreen();
});

describe("the vessel sheet", () => {
  test.each([/^Cargo ship/, "9.6 km/h", "South", "just now"])(
    "shows %s",
    async (text) => {
      await openVesselSheet();
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test("shows the distance to the bridge that the vessel approaches", async () => {
    await openVesselSheet();
    expect(screen.getByText(/^Approaching.· \d+ m ahead$/)).toBeOnTheScreen();
  });

  test("follows a new report", async () => {
    const app = await openVesselSheet();
    await app.emitEvent({
      type: "vessel.moved",
      vessel: buildVessel({ speedKn: 0 }),
    });
    expect(screen.getByText("Stopped")).toBeOnTheScreen();
  });

  test("has a title for a vessel without a name", async () => {
    await openVesselSheet({ name: null });
    expect(
      screen.getByRole("heading", { name: "Unidentified ship" }),
    ).toBeOnTheScreen();
  });

  test("says that a type was not reported", async () => {
    await openVesselSheet({ type: null });
    expect(screen.getByText(/^Type not reported/)).toBeOnTheScreen();
  });

  test("names no bridge for a vessel without a heading", async () => {
    await openVesselSheet({ headingDeg: null });
    expect(
      screen.getByText("Can’t tell which bridge is next"),
    ).toBeOnTheScreen();
  });

  test("names no bridge for a vessel that has passed the last one", async () => {
    await openVesselSheet({ lat: 43.235, lng: -79.2168, headingDeg: 0 });
    expect(screen.getByText("Not approaching a bridge")).toBeOnTheScreen();
  });

  test("stays open and explains when the vessel leaves coverage", async () => {
    await openVesselSheet({ reportedAt: getTestInstant(-14.5) });
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(/may have left the area/)).toBeOnTheScreen();
  });
});
