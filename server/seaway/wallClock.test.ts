import { formatInstant } from "@bascule/domain/time/instants";

import { resolveNearestTime, resolvePastTime } from "./wallClock";

function resolveArrival(clockTime: string, now: string): string {
  return formatInstant(resolveNearestTime(clockTime, Date.parse(now)));
}

function resolveSince(clockTime: string, now: string): string {
  return formatInstant(resolvePastTime(clockTime, Date.parse(now)));
}

test("a summer time is 4 hours behind UTC", () => {
  expect(resolveArrival("08:30", "2027-07-01T08:00:00-04:00")).toBe(
    "2027-07-01T12:30:00Z",
  );
});

test("a winter time is 5 hours behind UTC", () => {
  expect(resolveArrival("08:30", "2027-12-01T08:00:00-05:00")).toBe(
    "2027-12-01T13:30:00Z",
  );
});

test("an arrival at 00:10 read at 23:55 is tomorrow", () => {
  expect(resolveArrival("00:10", "2027-07-01T23:55:00-04:00")).toBe(
    "2027-07-02T04:10:00Z",
  );
});

test("an arrival at 23:58 read at 00:03 is yesterday", () => {
  expect(resolveArrival("23:58", "2027-07-02T00:03:00-04:00")).toBe(
    "2027-07-02T03:58:00Z",
  );
});

test("since 23:58 read at 00:03 is yesterday", () => {
  expect(resolveSince("23:58", "2027-07-02T00:03:00-04:00")).toBe(
    "2027-07-02T03:58:00Z",
  );
});

test("a since time 2 minutes ahead is clock skew, and means now", () => {
  expect(resolveSince("08:02", "2027-07-01T08:00:00-04:00")).toBe(
    "2027-07-01T12:00:00Z",
  );
});

test("a since time 3 minutes ahead is yesterday", () => {
  expect(resolveSince("08:03", "2027-07-01T08:00:00-04:00")).toBe(
    "2027-06-30T12:03:00Z",
  );
});

describe("when daylight saving time starts", () => {
  test("an arrival at 03:10 read at 01:55 is 15 minutes away", () => {
    expect(resolveArrival("03:10", "2027-03-14T01:55:00-05:00")).toBe(
      "2027-03-14T07:10:00Z",
    );
  });

  test("since 01:58 read at 03:03 is 5 minutes ago", () => {
    expect(resolveSince("01:58", "2027-03-14T03:03:00-04:00")).toBe(
      "2027-03-14T06:58:00Z",
    );
  });

  test("a time in the skipped hour keeps the earlier offset", () => {
    expect(resolveArrival("02:10", "2027-03-14T01:55:00-05:00")).toBe(
      "2027-03-14T07:10:00Z",
    );
  });
});

describe("when daylight saving time ends", () => {
  test("an arrival at 01:10 read at the first 01:55 is in the repeated hour", () => {
    expect(resolveArrival("01:10", "2027-11-07T01:55:00-04:00")).toBe(
      "2027-11-07T06:10:00Z",
    );
  });

  test("since 01:58 read at the second 01:03 is in the first hour", () => {
    expect(resolveSince("01:58", "2027-11-07T01:03:00-05:00")).toBe(
      "2027-11-07T05:58:00Z",
    );
  });

  test("since 01:20 read at the second 01:30 is in the repeated hour", () => {
    expect(resolveSince("01:20", "2027-11-07T01:30:00-05:00")).toBe(
      "2027-11-07T06:20:00Z",
    );
  });
});
