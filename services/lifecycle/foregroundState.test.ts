import { AppState } from "react-native";

import { observeForegroundState } from "./foregroundState";

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
] as const)("the state %s is foreground: %s", (state, expected) => {
  const isForeground = observeForegroundState();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(state);
  expect(isForeground.getValue()).toBe(expected);
});
