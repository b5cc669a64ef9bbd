import { buildAlert, getTestInstant } from "@/dev/builders/domainBuilders";

import type { BridgeAlert } from "../schemas/alert";
import type { Locale } from "../schemas/common";
import { getSeawayTimeFormat } from "../time/timeFormats";
import { getAlertText } from "./alertText";

function formatAlert(overrides: Partial<BridgeAlert>, locale: Locale = "en") {
  const { title, body } = getAlertText(
    buildAlert(overrides),
    getSeawayTimeFormat(locale),
  );
  return `${title} | ${body}`.replaceAll("\u00A0", " ");
}

test.each([
  ["en", "Carlton St closed | Expected to reopen around 8:21 AM"],
  ["fr", "Rue Carlton : fermé | Réouverture prévue vers 08:21"],
  ["es", "Calle Carlton: cerrado | Reapertura prevista: ~08:21"],
] as const)("closed gives the estimate in %s", (locale, expected) => {
  expect(formatAlert({}, locale)).toBe(expected);
});

test.each<[Partial<BridgeAlert>, string]>([
  [{ expectedAt: null }, "Carlton St closed | No estimate yet"],
  [
    { vesselName: "Northern Lark" },
    "Carlton St closed | Expected to reopen around 8:21 AM · Northern Lark",
  ],
  [
    { isMaintenance: true, expectedAt: getTestInstant(24 * 60) },
    "Carlton St closed for work | Work announced until May 5, 8:14 AM",
  ],
  [
    { isMaintenance: true, expectedAt: null },
    "Carlton St closed for work | No end date announced",
  ],
  [
    { kind: "reopened", durationSec: 14 * 60 },
    "Carlton St reopened | Closed for 14 min",
  ],
  [{ kind: "reopened" }, "Carlton St reopened | Open to traffic"],
  [
    { kind: "reopened", durationSec: 600, isClosingAgain: true },
    "Carlton St reopened, closing again soon | Closed for 10 min",
  ],
  [
    { kind: "closing_soon" },
    "Carlton St closing soon | Expected to close around 8:21 AM",
  ],
  [
    { kind: "closing_soon", expectedAt: null },
    "Carlton St closing soon | A lift is about to start",
  ],
])("%j reads %s", (overrides, expected) => {
  expect(formatAlert(overrides)).toBe(expected);
});

test.each([
  ["starts", "2027-03-14T06:55:00Z", "2027-03-14T07:09:00Z", "3:09 AM"],
  ["ends", "2027-11-07T05:55:00Z", "2027-11-07T06:09:00Z", "1:09 AM"],
])(
  "an estimate after daylight saving %s uses the new clock",
  (_change, occurredAt, expectedAt, clockTime) => {
    expect(formatAlert({ occurredAt, expectedAt })).toContain(clockTime);
  },
);
