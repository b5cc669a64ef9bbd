import {
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import {
  findActiveMaintenanceEndMs,
  selectRemainingWindows,
} from "./maintenance";

function buildWindow(startMinuteOffset, endMinuteOffset) {
  return {
    startsAt: getTestInstant(startMinuteOffset),
    endsAt: getTestInstant(endMinuteOffset),
  };
}

describe("the remaining windows", () => {
  test("leave out a window that has ended", () => {
    expect(selectRemainingWindows([buildWindow(-60, 0)], TEST_NOW_MS)).toEqual(
      [],
    );
  });

  test("list a repeated window once", () => {
    expect(
      selectRemainingWindows(
        [buildWindow(0, 60), buildWindow(0, 60)],
        TEST_NOW_MS,
      ),
    ).toHaveLength(1);
  });

  test("are sorted by start", () => {
    const windows = [buildWindow(90, 120), buildWindow(0, 60)];
    expect(selectRemainingWindows(windows, TEST_NOW_MS)).toEqual([
      buildWindow(0, 60),
      buildWindow(90, 120),
    ]);
  });
});

describe("the announced end", () => {
  test("is the end of the window in progress, not of the next day's", () => {
    const windows = [buildWindow(-60, 60), buildWindow(1380, 1500)];
    expect(findActiveMaintenanceEndMs(windows, TEST_NOW_MS)).toBe(
      getTestTimeMs(60),
    );
  });

  test("is the last end of overlapping windows", () => {
    const windows = [buildWindow(-60, 60), buildWindow(30, 300)];
    expect(findActiveMaintenanceEndMs(windows, TEST_NOW_MS)).toBe(
      getTestTimeMs(300),
    );
  });

  test("is null before a window starts", () => {
    expect(
      findActiveMaintenanceEndMs([buildWindow(1, 60)], TEST_NOW_MS),
    ).toBeNull();
  });
});
