import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { pressControl } from "@/dev/testing/renderApp";
import { renderMap } from "@/dev/testing/renderMap";

test("the back button closes the callout and stays on the map", async () => {
  await renderMap();
  await pressControl(/^Carlton St\./);
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  expect(
    screen.getByRole("button", { name: "Centre on me" }),
  ).toBeOnTheScreen();
});
