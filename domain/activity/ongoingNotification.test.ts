import { getTestTimeMs } from "@/dev/builders/domainBuilders";
import {
  ACTIVITY_STATE_NAMES,
  buildStateContent,
  type ActivityStateName,
} from "@/dev/surfaces/activityStates";

import { LOCALES, type Locale } from "../schemas/common";
import { getSeawayTimeFormat } from "../time/timeFormats";
import { buildOngoingNotification } from "./ongoingNotification";

function buildNotification(
  stateName: ActivityStateName,
  locale: Locale = "en",
) {
  const { content } = buildStateContent(stateName, locale);
  return buildOngoingNotification(content, {
    ...getSeawayTimeFormat(locale),
    uses24HourClock: true,
  });
}

test.each<[ActivityStateName, string]>([
  ["Closing soon", "Closes around 08:18 · usually lasts 24–41 min"],
  ["Closing soon, no time", "No time announced · usually lasts 24–41 min"],
  ["Closed", "Reopens around 08:21 · 08:19–08:24"],
  ["Any minute", "Reopens any minute · usually by 08:16"],
  ["Overdue", "Reopens in ~5 min · closed since 07:56"],
  ["No estimate", "Closed since 08:08 · No estimate yet"],
  ["Maintenance, ends another day", "Work until May 7"],
  ["Reopened", "Reopened 08:14 · closed for 14 min"],
  ["Lift cancelled", "Open since 08:14 · Lift cancelled"],
])("the text of state %s is %s", (stateName, expectedText) => {
  expect(buildNotification(stateName).entries[0].text).toBe(expectedText);
});

test("the title has the bridge and its status in the content's locale", () => {
  expect(buildNotification("Overdue", "fr").entries[0].title).toBe(
    "Rue Carlton · Fermé · en retard",
  );
});

test("a known status states the time of its data and the vessel", () => {
  expect(buildNotification("Closed").entries[0].subText).toBe(
    "as of 08:14 · Northern Lark",
  );
});

test("a countdown leaves the status bar chip to the timer", () => {
  expect(buildNotification("Closed, no vessel").entries[0]).toMatchObject({
    chipText: null,
    timer: { timeMs: getTestTimeMs(7), countsDown: true },
  });
});

test("a countdown that ends before the stale time is removed when it reaches zero", () => {
  expect(buildNotification("Lowering").entries[1]).toMatchObject({
    startsAtMs: getTestTimeMs(1.5),
    timer: null,
  });
});

test("a countdown that ends after the stale time is followed only by the stale entry", () => {
  expect(
    buildNotification("Closed").entries.map(({ status }) => status),
  ).toEqual(["closed", "unknown"]);
});

test.each(ACTIVITY_STATE_NAMES)(
  "the last entry is unknown from the stale time: %s",
  (stateName) => {
    expect(buildNotification(stateName).entries.at(-1)).toMatchObject({
      startsAtMs: getTestTimeMs(5),
      status: "unknown",
      timer: null,
    });
  },
);

test("an open bridge is dismissed 2 minutes after it opened", () => {
  expect(buildNotification("Reopened").dismissAtMs).toBe(getTestTimeMs(2));
});

test("a closed bridge has no dismissal time", () => {
  expect(buildNotification("Closed").dismissAtMs).toBeNull();
});

test("a tap opens the bridge", () => {
  expect(buildNotification("Closed").deepLink).toBe(
    "bascule://bridge/carlton-st",
  );
});

test.each(LOCALES)("no text has an unfilled value in locale %s", (locale) => {
  const texts = ACTIVITY_STATE_NAMES.flatMap((stateName) =>
    buildNotification(stateName, locale).entries.map(({ text }) => text),
  );
  expect(texts.join()).not.toMatch(/\{time\}|null|undefined/i);
});
