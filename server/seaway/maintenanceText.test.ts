import { parseMaintenanceWindows } from "./maintenanceText";

test.each(["-", "\u2013"])(
  "a 24/7 notice with the dash %s is one window",
  (dash) => {
    expect(
      parseMaintenanceWindows(
        `MAY 4, 2026 07:00 ${dash} MAY 7, 2026 17:00 (24/7)`,
      ),
    ).toEqual([
      { startsAt: "2026-05-04T11:00:00Z", endsAt: "2026-05-07T21:00:00Z" },
    ]);
  },
);

test("a daily notice is one window per day, without the nights", () => {
  expect(
    parseMaintenanceWindows("SEP 23, 2026 - SEP 24, 2026, 09:00 - 16:00."),
  ).toEqual([
    { startsAt: "2026-09-23T13:00:00Z", endsAt: "2026-09-23T20:00:00Z" },
    { startsAt: "2026-09-24T13:00:00Z", endsAt: "2026-09-24T20:00:00Z" },
  ]);
});

test("a nightly notice ends on the next day", () => {
  expect(
    parseMaintenanceWindows("SEP 23, 2026 - SEP 23, 2026, 21:00 - 05:00."),
  ).toEqual([
    { startsAt: "2026-09-24T01:00:00Z", endsAt: "2026-09-24T09:00:00Z" },
  ]);
});

test.each([
  ["MAR 13, 2027 - MAR 14, 2027", "2027-03-13T14", "2027-03-14T13"],
  ["NOV 6, 2027 - NOV 7, 2027", "2027-11-06T13", "2027-11-07T14"],
])(
  "a daily notice for %s keeps its local hours across the clock change",
  (dates, ...expectedHours) => {
    const windows = parseMaintenanceWindows(`${dates}, 09:00 - 16:00.`);
    expect(windows.map(({ startsAt }) => startsAt)).toEqual(
      expectedHours.map((hour) => `${hour}:00:00Z`),
    );
  },
);

test("a card's maintenance row is one window", () => {
  expect(
    parseMaintenanceWindows("2026-04-11 03:00 until 2026-04-11 15:00"),
  ).toEqual([
    { startsAt: "2026-04-11T07:00:00Z", endsAt: "2026-04-11T19:00:00Z" },
  ]);
});

test.each([
  ["a date that does not exist", "FEB 30, 2026 07:00 - MAR 7, 2026 17:00"],
  ["an unknown month", "MAI 4, 2026 - MAI 7, 2026, 07:00 - 17:00"],
  ["an end before the start", "MAY 7, 2026 07:00 - MAY 4, 2026 17:00"],
  ["daily hours for decades", "MAY 4, 2026 - MAY 7, 2062, 07:00 - 17:00"],
])("%s gives no window", (_description, text) => {
  expect(parseMaintenanceWindows(text)).toEqual([]);
});
