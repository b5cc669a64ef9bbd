import { MINUTE_MS } from "@bascule/domain/time/durations";
import { screen } from "@testing-library/react-native";

import { buildBridge } from "@/dev/builders/domainBuilders";
import { buildVesselClosure } from "@/dev/builders/trafficBuilders";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

const CARD_NAME = /Northern Lark/;

function renderDetail(snapshot = buildVesselClosure()) {
  return renderApp({ url: "bascule://bridge/carlton-st", snapshot });
}

test("the card names the cause vessel and says where it is", async () => {
  await renderDetail();
  expect(screen.getByRole("button", { name: CARD_NAME })).toHaveTextContent(
    /460 m away, heading south/,
  );
});

test("pressing the card opens the vessel sheet", async () => {
  await renderDetail();
  await pressControl(CARD_NAME);
  expect(screen.getByText("9.6 km/h")).toBeOnTheScreen();
});

test("the sheet stays open when the bridge reopens", async () => {
  const app = await renderDetail();
  await pressControl(CARD_NAME);
  await app.updateBridge(buildBridge());
  expect(
    screen.getByRole("heading", { name: "Northern Lark" }),
  ).toBeOnTheScreen();
});

test("the sheet leads to the next bridge of a vessel that has passed", async () => {
  await renderDetail(buildVesselClosure({ lat: 43.19, lng: -79.2011 }));
  await pressControl(CARD_NAME);
  await pressControl(/^Queenston St\. Open, .+ so far/);
  expect(
    screen.getByRole("heading", { name: "Queenston St" }),
  ).toBeOnTheScreen();
});

test("a cause vessel without a position is shown as unidentified", async () => {
  await renderDetail({ ...buildVesselClosure(), vessels: [] });
  expect(
    screen.getByRole("button", { name: /Unidentified ship/ }),
  ).toHaveTextContent(/No recent position/);
});

test("a stale closure names no vessel", async () => {
  const app = await renderDetail();
  await app.updateDevice({ isOnline: false });
  await advanceTime(6 * MINUTE_MS);
  expect(screen.queryByRole("button", { name: CARD_NAME })).toBeNull();
});
