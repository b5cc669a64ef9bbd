import {
  formatClockTime,
  formatClockTimeWithDate,
  formatSeawayDate,
  getSeawayTimeFormat,
} from "./timeFormats";

const FRENCH_FORMAT = getSeawayTimeFormat("fr");

test.each([
  ["2027-03-14T06:59:00Z", "01:59"],
  ["2027-03-14T07:00:00Z", "03:00"],
  ["2027-11-07T05:59:00Z", "01:59"],
  ["2027-11-07T06:00:00Z", "01:00"],
])(
  "%s, beside a daylight-saving change, is %s in Toronto",
  (instant, expected) => {
    expect(formatClockTime(Date.parse(instant), FRENCH_FORMAT)).toBe(expected);
  },
);

test("a 12-hour clock adds the period", () => {
  expect(
    formatClockTime(
      Date.parse("2027-05-04T17:05:00Z"),
      getSeawayTimeFormat("en"),
    ),
  ).toBe("1:05\u00A0PM");
});

test("a time before local midnight gets its date", () => {
  const text = formatClockTimeWithDate(
    Date.parse("2027-05-04T03:58:00Z"),
    Date.parse("2027-05-04T04:03:00Z"),
    FRENCH_FORMAT,
  );
  expect(text).toBe("3 mai, 23:58");
});

test("a Seaway date is the date in Toronto, not in UTC", () => {
  expect(formatSeawayDate(Date.parse("2027-05-04T03:58:00Z"), "en")).toBe(
    "May 3",
  );
});
