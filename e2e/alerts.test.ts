import { waitUntil } from "@/dev/testing/waitUntil";

import {
  chooseSetting,
  getBridgeRows,
  listSubscribedBridgeIds,
  openTab,
  readScreenWith,
  turnOnNotify,
  waitForDevice,
} from "./support/actions";
import { startSystem, stopSystem } from "./support/system";

afterEach(stopSystem);

async function changeMainSt(system, statusText) {
  const previousCount = (await system.getDevice()).notifications.length;
  system.server.overrideBridge("main-st", statusText);
  const { notifications } = await waitForDevice(
    system,
    (device) => device.notifications.length > previousCount,
  );
  return notifications.at(-1);
}

test.each(["ios", "android"])(
  "a closure and its reopening give two notifications and two history entries on %s",
  async (platform) => {
    const system = await startSystem("all-open", { platform });
    await turnOnNotify(system, "main-st");
    await changeMainSt(system, "Unavailable (Raising)");
    await system.advanceMinutes(12);
    await changeMainSt(system, "Available");

    const { notifications } = await system.getDevice();
    expect(notifications.map(({ title }) => title)).toEqual([
      "Main St closed",
      "Main St reopened",
    ]);
    await system.launchApp("/alerts");
    const screenText = await readScreenWith(system.page, "Main St reopened");
    expect(screenText.match(/Main St (closed|reopened)/g)).toEqual([
      "Main St reopened",
      "Main St closed",
    ]);
  },
);

test("with notifications denied, Notify explains, links to settings and stores nothing", async () => {
  const system = await startSystem("all-open", {
    notificationPermission: "denied",
  });
  const { page } = system;
  await system.launchApp("/bridge/main-st");
  await page.getByRole("switch", { name: "Notify" }).click();
  await page.getByRole("button", { name: /settings/i }).click();

  expect((await system.getDevice()).openedUrls).toEqual(["app-settings:"]);
  expect(await listSubscribedBridgeIds(system)).toEqual([]);
  await system.launchApp("/alerts");
  await readScreenWith(page, "Tap Notify on a bridge to get alerts.");
  expect(await page.getByRole("switch").count()).toBe(0);
});

test("Notify that is tapped offline survives a restart and reaches the server later", async () => {
  const system = await startSystem("all-open");
  await system.launchApp("/bridge/main-st");
  await readScreenWith(system.page, "Open");
  await system.updateDevice({ isOnline: false });
  await system.page.getByRole("switch", { name: "Notify" }).click();
  await system.page
    .getByRole("switch", { name: "Notify", checked: true })
    .waitFor();
  await system.launchApp();
  expect(await listSubscribedBridgeIds(system)).toEqual([]);

  await system.updateDevice({ isOnline: true });
  await waitUntil(async () => (await listSubscribedBridgeIds(system)).length);
  expect(await listSubscribedBridgeIds(system)).toEqual(["main-st"]);
});

test("swiping a subscription away deletes it on the server", async () => {
  const system = await startSystem("all-open");
  const { page } = system;
  await turnOnNotify(system, "main-st");
  await system.launchApp("/alerts");
  const { y } = await page.getByText("Main St").boundingBox();
  await page.mouse.move(260, y + 10);
  await page.mouse.down();
  await page.mouse.move(60, y + 10, { steps: 12 });
  await page.mouse.up();
  await page.getByText("Delete").click();

  await waitUntil(
    async () => (await listSubscribedBridgeIds(system)).length === 0,
  );
  await readScreenWith(page, "Tap Notify");
  expect(await page.getByRole("switch").count()).toBe(0);
});

test("French applies to the screens, the bridge names and the next alert", async () => {
  const system = await startSystem("all-open");
  const { page, server } = system;
  await turnOnNotify(system, "main-st");
  await system.launchApp();
  await chooseSetting(page, "Language", "Français");
  await openTab(page, "Ponts");
  expect(await getBridgeRows(page, "Rue Main").innerText()).toContain("Ouvert");

  await waitUntil(() =>
    server.database
      .selectFrom("installs")
      .select("id")
      .where("locale", "=", "fr")
      .executeTakeFirst(),
  );
  const notification = await changeMainSt(system, "Unavailable (Raising)");
  expect(notification.title).toMatch(/^Rue Main.*fermé/);
});

test("Clear my data removes the install from the server", async () => {
  const system = await startSystem("all-open");
  const { page, server } = system;
  await turnOnNotify(system, "main-st");
  await system.launchApp("/settings");
  await page.getByRole("button", { name: "Clear my data" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Clear/ })
    .click();

  await waitUntil(
    async () => (await listSubscribedBridgeIds(system)).length === 0,
  );
  expect(
    await server.database.selectFrom("installs").selectAll().execute(),
  ).toEqual([]);
});
