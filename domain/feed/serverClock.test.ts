import { STATUS_MAX_AGE_MS } from "../display/freshness";
import { HOUR_MS } from "../time/durations";
import { advanceClock, synchronizeClock } from "./serverClock";

const SERVER_TIME_MS = Date.parse("2027-05-04T12:00:00Z");
const CLOCK = { nowMs: SERVER_TIME_MS, clockOffsetMs: 0 };

describe("synchronizeClock", () => {
  test("keeps the offset for a difference of 2 seconds", () => {
    const clock = synchronizeClock(
      CLOCK,
      SERVER_TIME_MS,
      SERVER_TIME_MS + 2000,
    );
    expect(clock.clockOffsetMs).toBe(0);
  });

  test("adopts the server's time for a larger difference", () => {
    const clock = synchronizeClock(
      CLOCK,
      SERVER_TIME_MS,
      SERVER_TIME_MS + 2001,
    );
    expect(clock).toEqual({ nowMs: SERVER_TIME_MS, clockOffsetMs: -2001 });
  });
});

describe("advanceClock", () => {
  test("adds the offset to the device's time", () => {
    const clock = { nowMs: SERVER_TIME_MS, clockOffsetMs: HOUR_MS };
    expect(advanceClock(clock, SERVER_TIME_MS - HOUR_MS + 5000).nowMs).toBe(
      SERVER_TIME_MS + 5000,
    );
  });

  test("follows a device clock that steps back 30 seconds", () => {
    expect(advanceClock(CLOCK, SERVER_TIME_MS - 30_000).nowMs).toBe(
      SERVER_TIME_MS - 30_000,
    );
  });

  test("expires every status when the device clock steps back further", () => {
    expect(advanceClock(CLOCK, SERVER_TIME_MS - 30_001).nowMs).toBeGreaterThan(
      SERVER_TIME_MS + STATUS_MAX_AGE_MS,
    );
  });

  test("runs at the normal rate after such a step", () => {
    const stepped = advanceClock(CLOCK, SERVER_TIME_MS - HOUR_MS);
    const later = advanceClock(stepped, SERVER_TIME_MS - HOUR_MS + 5000);
    expect(later.nowMs - stepped.nowMs).toBe(5000);
  });
});
