import { render } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { Sheet } from ".";

function renderSheet(isVisible: boolean) {
  const addListener = jest.spyOn(BackHandler, "addEventListener").mockClear();
  const onClose = jest.fn();
  render(
    <Sheet isVisible={isVisible} title="Units" onClose={onClose}>
      {null}
    </Sheet>,
  );
  return { onClose, backListener: addListener.mock.lastCall?.[1] };
}

test("the back button closes an open sheet and nothing else", () => {
  const { onClose, backListener } = renderSheet(true);
  expect(backListener?.()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a closed sheet leaves the back button to the navigator", () => {
  expect(renderSheet(false).backListener).toBeUndefined();
});
