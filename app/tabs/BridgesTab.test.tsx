import { MINUTE_MS } from "@bascule/domain/time/durations";
import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  buildBridge,
  buildClosedBridge,
  buildSnapshot,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

function getRowLabels(): string[] {
  return screen
    .queryAllByRole("button", { name: /^.+\. .+\.$/ })
    .map((row) => row.props.accessibilityLabel);
}

describe("the list", () => {
  test("shows all 15 bridges", async () => {
    await renderApp();
    expect(getRowLabels()).toHaveLength(15);
  });

  test("asks for no permission at launch", async () => {
    const { device } = await renderApp();
    expect(device.getState().permissionPrompts).toEqual([]);
  });

  test("shows only the bridges of the selected region", async () => {
    await renderApp();
    await pressControl("Beauharnois", "tab");
    expect(getRowLabels()).toEqual([
      "St-Louis-de-Gonzague. Open, 2 h so far.",
      "Larocque. Open, 2 h so far.",
    ]);
  });

  test("labels a rail-only bridge", async () => {
    await renderApp();
    expect(getRowLabels()).toContain(
      "CP Railway Bridge 7A, Rail only. Open, 2 h so far.",
    );
  });

  test("shows a closure as soon as its event arrives", async () => {
    const app = await renderApp();
    await app.updateBridge(buildClosedBridge());
    expect(getRowLabels()).toContain(
      "Carlton St. Closed, 6 min so far, reopens in about 7 minutes.",
    );
  });

  test("counts down without an event", async () => {
    await renderApp({ snapshot: { bridges: [buildClosedBridge()] } });
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText("~5 min")).toBeOnTheScreen();
  });

  test("uses the first supported language of the device", async () => {
    await renderApp({ device: { languageCodes: ["de", "fr", "en"] } });
    expect(getRowLabels()).toContain("Rue Carlton. Ouvert, depuis 2 h.");
  });

  test("loads the current state when pulled down", async () => {
    const { feed } = await renderApp();
    feed.snapshot = buildSnapshot({ bridges: [buildClosedBridge()] });
    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );
    expect(screen.getByText("~7 min")).toBeOnTheScreen();
  });
});

describe("a followed bridge", () => {
  async function followLarocque() {
    const app = await renderApp({ url: "bascule://bridge/larocque" });
    await pressControl("Follow this bridge");
    await pressControl("Back");
    return app;
  }

  test("moves to the top", async () => {
    await followLarocque();
    const labels = getRowLabels();
    expect(labels[0]).toMatch(/^Larocque/);
    expect(labels).toHaveLength(15);
  });

  test("is still at the top after a restart", async () => {
    const app = await followLarocque();
    await app.restart();
    expect(getRowLabels()[0]).toMatch(/^Larocque/);
  });

  test("returns to its region when it is unfollowed", async () => {
    await followLarocque();
    await pressControl(/^Larocque/);
    await pressControl("Stop following this bridge");
    await pressControl("Back");
    expect(screen.queryByText("Following")).toBeNull();
  });

  test("is left out of another region's tab", async () => {
    await followLarocque();
    await pressControl("Kahnawake", "tab");
    expect(screen.queryByText("Larocque")).toBeNull();
  });
});

describe("before any data has arrived", () => {
  test("shows a skeleton while the server has not answered", async () => {
    await renderApp({ feedFault: "silent" });
    expect(screen.getByLabelText("Loading bridges")).toBeOnTheScreen();
  });

  test("explains that the phone is offline", async () => {
    await renderApp({ device: { isOnline: false } });
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  test("explains that the server cannot be reached", async () => {
    await renderApp({ feedFault: "unreachable" });
    expect(screen.getByText("Can’t load bridge status")).toBeOnTheScreen();
  });

  test("loads the list when the network returns", async () => {
    const app = await renderApp({ device: { isOnline: false } });
    await app.updateDevice({ isOnline: true });
    expect(getRowLabels()).toHaveLength(15);
  });
});

describe("old data", () => {
  const stalePortColborne = ["main-st", "mellanby-ave", "clarence-st"].map(
    (id) => buildBridge({ id, updatedAt: getTestInstant(-6) }),
  );

  test("has the offline banner as soon as the network is lost", async () => {
    const app = await renderApp();
    await app.updateDevice({ isOnline: false });
    expect(
      screen.getByText(/^Offline – last update \d\d:14$/),
    ).toBeOnTheScreen();
  });

  test("turns grey after 5 minutes offline", async () => {
    const app = await renderApp();
    await app.updateDevice({ isOnline: false });
    await advanceTime(6 * MINUTE_MS);
    expect(
      getRowLabels().filter((label) => label.includes("Unknown")),
    ).toHaveLength(15);
  });

  test("has the stale banner when the server stops answering", async () => {
    const { feed } = await renderApp();
    feed.fault = "silent";
    await advanceTime(4 * MINUTE_MS);
    expect(screen.getByText(/^May be out of date/)).toBeOnTheScreen();
  });

  test("in one region names that region", async () => {
    await renderApp({ snapshot: { bridges: stalePortColborne } });
    expect(
      screen.getByText(/^Port Colborne: no update since/),
    ).toBeOnTheScreen();
  });

  test("in one region has no banner on another region's tab", async () => {
    await renderApp({ snapshot: { bridges: stalePortColborne } });
    await pressControl("Kahnawake", "tab");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("is not called live, although the connection is open", async () => {
    const { feed } = await renderApp();
    expect(screen.getByText("Live")).toBeOnTheScreen();
    feed.stalledRegionIds = feed.snapshot.regions.map(({ id }) => id);
    await advanceTime(4 * MINUTE_MS);
    expect(screen.queryByText("Live")).toBeNull();
  });
});
