import { getTestTimeMs } from "@/dev/builders/domainBuilders";
import { renderActivityTrees } from "@/dev/surfaces/activityLayout";
import { listNodes, listTexts } from "@/dev/surfaces/layoutNode";
import { waitUntil } from "@/dev/testing/waitUntil";

import { waitForDevice } from "./support/actions";
import { startSystem, stopSystem } from "./support/system";

afterEach(stopSystem);

async function followVictoriaUpstream() {
  const system = await startSystem("live-activity");
  await system.launchApp("/bridge/victoria-upstream");
  await system.page.getByRole("button", { name: "Follow live" }).click();
  await waitUntil(() =>
    system.server.database
      .selectFrom("liveActivities")
      .select("activityId")
      .executeTakeFirst(),
  );
  return system;
}

function renderLockScreen({ activities }) {
  return renderActivityTrees(activities[0].props).banner;
}

test("Follow live shows a countdown to the reopening on the Lock Screen", async () => {
  const system = await followVictoriaUpstream();
  const lockScreen = renderLockScreen(await system.getDevice());

  expect(listTexts(lockScreen)).toEqual(
    expect.arrayContaining(["Victoria Upstream", "Closed"]),
  );
  const timer = listNodes(lockScreen).find(
    ({ type, props }) => type === "TextView" && props.timerInterval,
  );
  expect(timer.props).toMatchObject({
    countsDown: true,
    timerInterval: { upper: getTestTimeMs(14) },
  });
});

test("the activity turns green at the reopening and is gone 2 minutes later", async () => {
  const system = await followVictoriaUpstream();
  await system.advanceMinutes(10);
  system.server.overrideBridge("victoria-upstream", "Available");
  await waitForDevice(system, (device) =>
    listTexts(renderLockScreen(device)).includes("Open"),
  );
  await system.advanceMinutes(2);

  const { activities } = await waitForDevice(system, (device) =>
    device.activities.every(({ dismissAtMs }) => dismissAtMs !== null),
  );
  expect(
    activities.filter(({ dismissAtMs }) => dismissAtMs > getTestTimeMs(12)),
  ).toEqual([]);
});
