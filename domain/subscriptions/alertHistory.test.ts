import {
  buildAlert,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { getSeawayTimeFormat } from "../time/timeFormats";
import { groupAlertsByDay, mergeAlerts } from "./alertHistory";

const DAY_MINUTES = 24 * 60;
const MINUTES_SINCE_MIDNIGHT = 8 * 60 + 14;

function buildAlertAged(ageMinutes: number) {
  return buildAlert({
    id: `alert-${ageMinutes}`,
    occurredAt: getTestInstant(-ageMinutes),
  });
}

function listDayTitles(ageMinutes: number[], locale: "en" | "fr" = "en") {
  return groupAlertsByDay(
    ageMinutes.map(buildAlertAged),
    TEST_NOW_MS,
    getSeawayTimeFormat(locale),
  ).map(({ title }) => title);
}

test("an alert in both lists is kept once", () => {
  expect(mergeAlerts([buildAlert()], [buildAlert()], TEST_NOW_MS)).toHaveLength(
    1,
  );
});

test("merged alerts are newest first", () => {
  const [newer, older] = [buildAlertAged(1), buildAlertAged(2)];
  expect(mergeAlerts([newer], [older], TEST_NOW_MS)).toEqual([newer, older]);
});

test("an alert of exactly 7 days is kept", () => {
  const alert = buildAlertAged(7 * DAY_MINUTES);
  expect(mergeAlerts([alert], [], TEST_NOW_MS)).toEqual([alert]);
});

test("an alert older than 7 days is dropped", () => {
  const alert = buildAlertAged(7 * DAY_MINUTES + 1);
  expect(mergeAlerts([alert], [], TEST_NOW_MS)).toEqual([]);
});

test("alerts since midnight share the group Today", () => {
  expect(listDayTitles([1, MINUTES_SINCE_MIDNIGHT])).toEqual(["Today"]);
});

test("an alert before midnight is in the group Yesterday", () => {
  expect(listDayTitles([MINUTES_SINCE_MIDNIGHT + 1])).toEqual(["Yesterday"]);
});

test("an earlier day is titled with its date", () => {
  expect(listDayTitles([2 * DAY_MINUTES], "fr")).toEqual(["2 mai"]);
});

test("a stored alert that has aged past 7 days is not listed", () => {
  expect(listDayTitles([7 * DAY_MINUTES + 1])).toEqual([]);
});
