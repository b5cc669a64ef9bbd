import {
  addTimeRange,
  removeTimeRange,
  splitRangeAtMidnight,
  toggleWeekday,
  updateTimeRange,
} from "./scheduleEditing";

const MORNING = { startMinute: 420, endMinute: 540 };
const EVENING = { startMinute: 960, endMinute: 1080 };
const MONDAYS = { weekdays: [1], timeRanges: [MORNING, EVENING] };

test("toggling an unselected day adds it", () => {
  expect(toggleWeekday(MONDAYS, 0).weekdays).toEqual([1, 0]);
});

test("toggling a selected day removes it", () => {
  const schedule = { ...MONDAYS, weekdays: [1, 2] };
  expect(toggleWeekday(schedule, 1).weekdays).toEqual([2]);
});

test("the last selected day cannot be removed", () => {
  expect(toggleWeekday(MONDAYS, 1).weekdays).toEqual([1]);
});

test.each([
  ["morning", MORNING],
  ["evening", EVENING],
])("a range added to the %s commute is the other commute", (_name, range) => {
  const schedule = addTimeRange({ ...MONDAYS, timeRanges: [range] });
  expect(schedule.timeRanges).toEqual([MORNING, EVENING]);
});

test("removing a range keeps the other", () => {
  expect(removeTimeRange(MONDAYS, 0).timeRanges).toEqual([EVENING]);
});

test("an update changes only the range at rangeIndex", () => {
  expect(updateTimeRange(MONDAYS, 1, { endMinute: 60 }).timeRanges).toEqual([
    MORNING,
    { startMinute: 960, endMinute: 60 },
  ]);
});

test("a range within one day is not split", () => {
  expect(splitRangeAtMidnight(MORNING)).toEqual([MORNING]);
});

test("a range that crosses midnight is split in two", () => {
  expect(splitRangeAtMidnight({ startMinute: 1320, endMinute: 120 })).toEqual([
    { startMinute: 1320, endMinute: 1440 },
    { startMinute: 0, endMinute: 120 },
  ]);
});
