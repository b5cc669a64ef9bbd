import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DeviceTimePicker } from "./deviceTimePicker";

jest.mock("@expo/ui/community/datetime-picker", () => ({
  DateTimePicker: jest.fn(() => null),
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker() {
  const onChange = jest.fn();
  const onClose = jest.fn();
  render(
    <DeviceTimePicker
      minuteOfDay={7 * 60 + 30}
      onChange={onChange}
      onClose={onClose}
    />,
  );
  const [pickerProps] = jest.mocked(DateTimePicker).mock.lastCall!;
  return { pickerProps, onChange, onClose };
}

test("the picker shows minuteOfDay as a local time", () => {
  const { value } = renderPicker().pickerProps;
  expect([value.getHours(), value.getMinutes()]).toEqual([7, 30]);
});

test("a selected time is reported in minutes after midnight", () => {
  const { pickerProps, onChange } = renderPicker();
  pickerProps.onValueChange?.(CHANGE_EVENT, new Date(2027, 4, 4, 22, 15));
  expect(onChange).toHaveBeenCalledWith(22 * 60 + 15);
});

test("a selection closes Android's dialog, but not the wheel of iOS", () => {
  const { pickerProps, onClose } = renderPicker();
  pickerProps.onValueChange?.(CHANGE_EVENT, new Date());
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
