import { getSeawayTimeFormat } from "../time/timeFormats";
import { formatRelativeDay } from "./dayText";

test.each([
  ["2027-05-04T00:00-04:00", "2027-05-04T23:59-04:00", "Today"],
  ["2027-05-03T23:59-04:00", "2027-05-04T00:00-04:00", "Yesterday"],
  ["2027-05-02T23:59-04:00", "2027-05-04T00:00-04:00", "May 2"],
  // The 23-hour and the 25-hour day of the daylight-saving changes.
  ["2027-03-14T00:30-05:00", "2027-03-15T00:10-04:00", "Yesterday"],
  ["2027-11-07T00:10-04:00", "2027-11-07T23:50-05:00", "Today"],
])("%s seen at %s is %s", (time, now, expected) => {
  expect(
    formatRelativeDay(
      Date.parse(time),
      Date.parse(now),
      getSeawayTimeFormat("en"),
    ),
  ).toBe(expected);
});
