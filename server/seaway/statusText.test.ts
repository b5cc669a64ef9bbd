import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import { parseStatusText } from "./statusText";

test.each([
  ["Available", "open", null, null],
  ["AVAILABLE", "open", null, null],
  ["Available (Raising Soon)", "closing_soon", null, null],
  ["Available (--raising soon--)", "closing_soon", null, null],
  ["Unavailable", "closed", "vessel", null],
  ["Unavailable (Raising)", "closed", "vessel", "raising"],
  ["Unavailable(--Raising--)", "closed", "vessel", "raising"],
  ["Unavailable (Fully Raised since 05:30)", "closed", "vessel", "raised"],
  ["Unavailable (raised since 17:38)", "closed", "vessel", "raised"],
  ["Unavailable (Lowering soon)", "closed", "vessel", "raised"],
  ["Unavailable (Lowering)", "closed", "vessel", "lowering"],
  ["Unavailable (Work in Progress)", "closed", "maintenance", null],
  ["Unavailable (bridge outage)", "closed", "maintenance", null],
  ["Unavailable (a new qualifier)", "closed", "vessel", null],
  ["Data unavailable", "unknown", null, null],
  ["Unavailable (Data unavailable)", "unknown", null, null],
])('"%s" is %s', (text, status, closureReason, closurePhase) => {
  expect(parseStatusText(text, TEST_NOW_MS)).toMatchObject({
    status,
    closureReason,
    closurePhase,
  });
});

test.each([
  "",
  "Disponible",
  "Non disponible (levé)",
  "Not available",
  "Un available",
  "Available (Rais",
  "Available (",
  "Available (one lane)",
  "Available Unavailable",
])('"%s" is unrecognised', (text) => {
  expect(parseStatusText(text, TEST_NOW_MS)).toBeNull();
});

test("the time after 'since' is a Toronto time", () => {
  const fields = parseStatusText(
    "Unavailable (raised since 8:05)",
    TEST_NOW_MS,
  );
  expect(fields?.raisedSinceMs).toBe(Date.parse("2027-05-04T12:05:00Z"));
});

test("an impossible time after 'since' leaves the bridge closed", () => {
  expect(
    parseStatusText("Unavailable (raised since 25:61)", TEST_NOW_MS),
  ).toMatchObject({ status: "closed", raisedSinceMs: null });
});
