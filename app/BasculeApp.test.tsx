import { HOUR_MS, MINUTE_MS } from "@bascule/domain/time/durations";
import { screen } from "@testing-library/react-native";

import { BridgeRow } from "@/components/BridgeRow";
import { CLOCK_TICK_INTERVAL_MS } from "@/context/feed/runFeed";
import {
  buildBridge,
  buildClosedBridge,
  buildVessel,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

jest.mock("@/components/BridgeRow", () => ({
  BridgeRow: jest.fn(jest.requireActual("@/components/BridgeRow").BridgeRow),
}));

const renderRow = jest.mocked(BridgeRow);

function getRenderedRows() {
  return renderRow.mock.calls.map(([props]) => props);
}

function getCarltonLabel(): string {
  return screen.getByRole("button", { name: /^Carlton St/ }).props
    .accessibilityLabel;
}

describe("rendering", () => {
  test("shows the cached list while the server has not answered", async () => {
    const app = await renderApp({
      snapshot: { bridges: [buildClosedBridge()] },
    });
    app.feed.fault = "silent";
    await app.restart();
    expect(getCarltonLabel()).toContain("Closed");
  });

  test("re-renders only the row of a changed bridge", async () => {
    const app = await renderApp();
    renderRow.mockClear();
    await app.updateBridge(buildClosedBridge());
    expect(getRenderedRows().map(({ bridge }) => bridge.id)).toEqual([
      "carlton-st",
    ]);
  });

  test("re-renders no row for a vessel event", async () => {
    const app = await renderApp();
    renderRow.mockClear();
    await app.emitEvent({ type: "vessel.moved", vessel: buildVessel() });
    expect(renderRow).not.toHaveBeenCalled();
  });

  test("gives every row the same time, once per tick", async () => {
    await renderApp();
    renderRow.mockClear();
    await advanceTime(CLOCK_TICK_INTERVAL_MS);
    expect(getRenderedRows().map(({ nowMs }) => nowMs)).toEqual(
      Array(15).fill(Date.now()),
    );
  });
});

describe("the background", () => {
  test("closes the socket", async () => {
    const app = await renderApp();
    await app.setForeground(false);
    expect(app.feed.listeners.size).toBe(0);
  });

  test("leaves no timer running", async () => {
    const app = await renderApp();
    await app.setForeground(false);
    await advanceTime(CLOCK_TICK_INTERVAL_MS);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("covers the statuses until the app returns", async () => {
    const app = await renderApp();
    await app.setForeground(false);
    expect(screen.getByTestId("suspended-cover")).toBeOnTheScreen();
    await app.setForeground(true);
    expect(screen.queryByTestId("suspended-cover")).toBeNull();
  });

  test("renders no row with the old time on return", async () => {
    const app = await renderApp();
    await app.setForeground(false);
    await advanceTime(HOUR_MS);
    app.feed.fault = "silent";
    renderRow.mockClear();
    await app.setForeground(true);
    const renderedTimes = new Set(getRenderedRows().map(({ nowMs }) => nowMs));
    expect([...renderedTimes]).toEqual([Date.now()]);
    expect(getCarltonLabel()).toContain("Unknown");
  });
});

describe("a wrong device clock", () => {
  const fastClock = () => Date.now() + HOUR_MS;
  const slowClock = () => Date.now() - HOUR_MS;

  test("does not grey fresh data when it is an hour fast", async () => {
    await renderApp({ services: { clock: fastClock } });
    expect(getCarltonLabel()).toContain("Open");
  });

  test("does not hide stale data when it is an hour slow", async () => {
    await renderApp({
      services: { clock: slowClock },
      snapshot: { bridges: [buildBridge({ updatedAt: getTestInstant(-6) })] },
    });
    expect(getCarltonLabel()).toContain("Unknown");
  });

  test("is corrected at an offline launch", async () => {
    const app = await renderApp({ services: { clock: slowClock } });
    await app.updateDevice({ isOnline: false });
    await app.setForeground(false);
    await advanceTime(6 * MINUTE_MS);
    await app.restart();
    expect(getCarltonLabel()).toContain("Unknown");
  });
});

describe("storage", () => {
  test("writes the cache once for a minute of events", async () => {
    const app = await renderApp();
    app.storage.writtenKeys.length = 0;
    for (let index = 0; index < 12; index += 1) {
      await app.updateBridge(index % 2 ? buildBridge() : buildClosedBridge());
      await advanceTime(MINUTE_MS / 12);
    }
    expect(
      app.storage.writtenKeys.filter((key) => key === "bascule.feed"),
    ).toHaveLength(1);
  });

  test("keeps the follows when the cache is damaged", async () => {
    const app = await renderApp({ url: "bascule://bridge/main-st" });
    await pressControl("Follow this bridge");
    app.storage.items.set("bascule.feed", '{"state":{"cache":');
    await app.restart();
    expect(screen.getByText("Following")).toBeOnTheScreen();
  });

  test("keeps the install id across launches", async () => {
    const app = await renderApp();
    const connect = jest.spyOn(app.feed, "connect");
    await app.restart();
    await app.restart();
    const installIds = connect.mock.calls.map(([installId]) => installId);
    expect(installIds).toEqual([installIds[0], installIds[0]]);
  });

  test("shows a failed save", async () => {
    const app = await renderApp({ url: "bascule://bridge/main-st" });
    app.storage.isFull = true;
    await pressControl("Follow this bridge");
    expect(
      screen.getByText(/^Couldn’t save/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe("a crash while rendering", () => {
  const { BridgeRow: ActualBridgeRow } = jest.requireActual(
    "@/components/BridgeRow",
  );

  async function renderCrashedApp() {
    jest.spyOn(console, "error").mockImplementation(() => {});
    renderRow.mockImplementation(() => {
      throw new Error("Scripted render failure");
    });
    await renderApp({ url: "bascule://bridge/main-st" });
    renderRow.mockImplementation(ActualBridgeRow);
    jest.mocked(console.error).mockRestore();
  }

  test("shows the recovery screen", async () => {
    await renderCrashedApp();
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  test("restarts on Bridges, without the link that launched the app", async () => {
    await renderCrashedApp();
    await pressControl("Restart Bascule");
    expect(screen.getByRole("heading", { name: "Bridges" })).toBeOnTheScreen();
  });
});
