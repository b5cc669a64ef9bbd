import type { MaintenanceWindow } from "@bascule/domain/schemas/bridge";
import { DAY_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";
import { tz } from "@date-fns/tz";
import { parse } from "date-fns/parse";

import {
  CLOCK_TIME_PATTERN,
  parseClockTime,
  resolveWallTime,
} from "./wallClock";

/** A daily notice with a longer range is treated as a typing error. */
const MAX_DAILY_NOTICE_MS = 366 * DAY_MS;

const DATE = String.raw`([a-z]{3} \d{1,2}, 20\d\d)`;
const ISO_DATE = String.raw`(20\d\d-\d\d-\d\d)`;
const TIME = `(${CLOCK_TIME_PATTERN}|24:00)`;
const DASH = " ?[-\u2013] ?";

/** `MAY 4, 2026 07:00 - MAY 7, 2026 17:00` */
const CONTINUOUS_INTERVAL = new RegExp(
  `${DATE} ${TIME}${DASH}${DATE} ${TIME}`,
  "i",
);
/** `2026-04-11 03:00 until 2026-04-11 15:00` */
const ISO_INTERVAL = new RegExp(
  `${ISO_DATE} ${TIME} until ${ISO_DATE} ${TIME}`,
  "i",
);
/** `SEP 23, 2026 - SEP 24, 2026, 09:00 - 16:00` */
const DAILY_INTERVAL = new RegExp(
  `${DATE}${DASH}${DATE},? ${TIME}${DASH}${TIME}`,
  "i",
);

type WallInterval = { startMs: number; endMs: number };

/** The wall time of midnight on `date`; NaN when the date does not exist. */
function parseDate(date = ""): number {
  const pattern = date.includes("-") ? "yyyy-MM-dd" : "MMM d, yyyy";
  return parse(date, pattern, 0, { in: tz("UTC") }).getTime();
}

function parseContinuousInterval(text: string): WallInterval[] {
  const match = CONTINUOUS_INTERVAL.exec(text) ?? ISO_INTERVAL.exec(text);
  if (!match) return [];
  const [, startDate, startTime = "", endDate, endTime = ""] = match;
  const startMs = parseDate(startDate) + parseClockTime(startTime);
  const endMs = parseDate(endDate) + parseClockTime(endTime);
  return endMs > startMs ? [{ startMs, endMs }] : [];
}

function parseDailyIntervals(text: string): WallInterval[] {
  const match = DAILY_INTERVAL.exec(text);
  if (!match) return [];
  const [, firstDate, lastDate, startTime = "", endTime = ""] = match;
  const firstDayMs = parseDate(firstDate);
  const lastDayMs = parseDate(lastDate);
  if (lastDayMs - firstDayMs > MAX_DAILY_NOTICE_MS) return [];

  const startOffsetMs = parseClockTime(startTime);
  const isOvernight = parseClockTime(endTime) <= startOffsetMs;
  const endOffsetMs = parseClockTime(endTime) + (isOvernight ? DAY_MS : 0);
  const intervals: WallInterval[] = [];
  for (let dayMs = firstDayMs; dayMs <= lastDayMs; dayMs += DAY_MS) {
    intervals.push({
      startMs: dayMs + startOffsetMs,
      endMs: dayMs + endOffsetMs,
    });
  }
  return intervals;
}

/** The windows of the interval in `text`; empty when it has no valid one. */
export function parseMaintenanceWindows(text: string): MaintenanceWindow[] {
  return [...parseContinuousInterval(text), ...parseDailyIntervals(text)].map(
    ({ startMs, endMs }) => ({
      startsAt: formatInstant(resolveWallTime(startMs)),
      endsAt: formatInstant(resolveWallTime(endMs)),
    }),
  );
}

export type MaintenanceNotice = {
  /** The text before the word "Closure", which ends with the bridge's name. */
  subject: string;
  windows: MaintenanceWindow[];
};

/** `text` can hold several notices of the form `<name> Closure. <interval>`. */
export function parseMaintenanceNotices(text: string): MaintenanceNotice[] {
  const parts = text.split(/\bclosure\b/i);
  return parts.slice(1).map((intervalText, index) => ({
    subject: parts[index] ?? "",
    windows: parseMaintenanceWindows(intervalText),
  }));
}
