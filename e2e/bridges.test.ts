import { PALETTES } from "@bascule/domain/display/palette";

import { waitUntil } from "@/dev/testing/waitUntil";

import { getBridgeRows, readScreenWith } from "./support/actions";
import { startSystem, stopSystem } from "./support/system";

afterEach(stopSystem);

const STATUS_COLORS = PALETTES.light.status;

function countSymbols(page, status) {
  return page
    .locator(`circle[fill="${STATUS_COLORS[status].fill}"]`)
    .filter({ visible: true })
    .count();
}

async function launchBridgeList() {
  const system = await startSystem("all-open");
  await system.launchApp();
  await getBridgeRows(system.page, "Larocque. Open").waitFor();
  return system;
}

describe("the first launch", () => {
  test("lists all 15 bridges, each with its colour", async () => {
    const { page } = await launchBridgeList();
    expect(await getBridgeRows(page).count()).toBe(15);
    expect(await countSymbols(page, "open")).toBe(15);
  });

  test("divides the bridges among five region tabs", async () => {
    const { page } = await launchBridgeList();
    const rowCounts = [];
    for (const name of [
      "St. Catharines",
      "Port Colborne",
      "Montréal South Shore",
      "Beauharnois",
      "Kahnawake",
    ]) {
      await page.getByRole("tab", { name }).click();
      await page.getByRole("tab", { name, selected: true }).waitFor();
      rowCounts.push(await getBridgeRows(page).count());
    }
    expect(rowCounts).toEqual([5, 3, 3, 2, 2]);
  });

  test("asks for no login and no permission", async () => {
    const { page, getDevice } = await launchBridgeList();
    expect(await page.getByRole("textbox").count()).toBe(0);
    expect((await getDevice()).permissionPrompts).toEqual([]);
  });
});

test("a change on the Seaway's page reaches the list without a reload", async () => {
  const { page, server } = await launchBridgeList();
  server.overrideBridge("carlton-st", "Unavailable (Raising)");
  await getBridgeRows(page, "Carlton St. Closed").waitFor();
  expect(await countSymbols(page, "closed")).toBe(1);
});

test("a starred bridge is pinned at the top, also after a restart", async () => {
  const { page, launchApp } = await launchBridgeList();
  await getBridgeRows(page, "Carlton St").click();
  await page.getByRole("button", { name: "Follow this bridge" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await readScreenWith(page, "Following");
  expect(await getBridgeRows(page).first().innerText()).toContain("Carlton St");

  await launchApp();
  expect(await getBridgeRows(page).first().innerText()).toContain("Carlton St");
});

test("a closed bridge is red and shows its start plus the median, with the range", async () => {
  const { page, launchApp } = await startSystem("prediction");
  await launchApp("/bridge/lakeshore-rd");
  const screenText = await readScreenWith(page, "Reopens in");

  // The closure starts at 08:14; the quartiles are 12.25, 14 and 16.75 minutes.
  expect(screenText).toMatch(/around\s+08:28/);
  expect(screenText).toContain("Usually 08:26–08:30");
  const statusColor = await page
    .getByText("Closed", { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => getComputedStyle(element).color);
  expect(statusColor).toBe("rgb(200, 30, 30)");
});

test("a closed bridge with two past closures has no estimate yet", async () => {
  const { page, launchApp } = await startSystem("too-few-closures");
  await launchApp("/bridge/glendale-ave");
  expect(await readScreenWith(page, "Closed")).toContain("No estimate yet");
});

describe("six minutes offline", () => {
  async function goOfflineForSixMinutes() {
    const system = await launchBridgeList();
    await system.updateDevice({ isOnline: false });
    await system.advanceMinutes(6);
    await getBridgeRows(system.page, "Larocque. Unknown").waitFor();
    return system;
  }

  test("show the offline banner and turn every status grey", async () => {
    const { page } = await goOfflineForSixMinutes();
    expect(await readScreenWith(page, "Offline")).toContain(
      "Offline – last update 08:14",
    );
    expect(await countSymbols(page, "unknown")).toBe(15);
  });

  test("leave no green status after a restart", async () => {
    const { page, launchApp } = await goOfflineForSixMinutes();
    await launchApp();
    await getBridgeRows(page).first().waitFor();
    expect(await countSymbols(page, "unknown")).toBe(15);
  });

  test("end with live statuses when the network returns", async () => {
    const { page, server, updateDevice } = await goOfflineForSixMinutes();
    server.overrideBridge("larocque", "Unavailable (Raising)");
    await updateDevice({ isOnline: true });
    await waitUntil(() => countSymbols(page, "closed"));
    expect(await countSymbols(page, "open")).toBe(14);
  });
});

test("a failing Seaway turns statuses grey although the server is reachable", async () => {
  const { page, server } = await launchBridgeList();
  server.seaway.setFault("all", "error");
  server.advanceClock(6 * 60_000);
  await getBridgeRows(page, "Larocque. Unknown").waitFor();
  expect(await countSymbols(page, "open")).toBe(0);
});
