import { screen } from "@testing-library/react-native";

import { buildAlert } from "@/dev/builders/domainBuilders";
import { renderApp } from "@/dev/testing/renderApp";

const TAPPED = { tappedAlert: buildAlert({ bridgeId: "main-st" }) };

function queryDetailTitle() {
  return screen.queryByRole("heading", { name: "Main St" });
}

test("a tap while the app runs opens the bridge", async () => {
  const app = await renderApp();
  await app.updateDevice(TAPPED);
  expect(queryDetailTitle()).toBeOnTheScreen();
});

test("a tap that launches the app opens the bridge", async () => {
  await renderApp({ device: TAPPED });
  expect(queryDetailTitle()).toBeOnTheScreen();
});

test("the next launch does not replay the tap", async () => {
  const app = await renderApp({ device: TAPPED });
  await app.restart();
  expect(queryDetailTitle()).toBeNull();
});
