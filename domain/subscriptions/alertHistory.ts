import { tz } from "@date-fns/tz";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { ALERT_SCREEN_MESSAGES } from "../messages/alertScreenMessages";
import type { BridgeAlert } from "../schemas/alert";
import { DAY_MS } from "../time/durations";
import { formatTime, type TimeFormat } from "../time/timeFormats";

const HISTORY_MAX_AGE_MS = 7 * DAY_MS;

export type AlertDay = { title: string; alerts: BridgeAlert[] };

function isInHistory(alert: BridgeAlert, nowMs: number): boolean {
  return nowMs - Date.parse(alert.occurredAt) <= HISTORY_MAX_AGE_MS;
}

/** The alerts of the last 7 days in both lists, once per id and newest first. */
export function mergeAlerts(
  storedAlerts: BridgeAlert[],
  receivedAlerts: BridgeAlert[],
  nowMs: number,
): BridgeAlert[] {
  const alertsById = new Map(
    [...receivedAlerts, ...storedAlerts].map((alert) => [alert.id, alert]),
  );
  return [...alertsById.values()]
    .filter((alert) => isInHistory(alert, nowMs))
    .sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
}

function formatDayTitle(
  timeMs: number,
  nowMs: number,
  timeFormat: TimeFormat,
): string {
  const { today, yesterday, dayPattern } =
    ALERT_SCREEN_MESSAGES[timeFormat.locale];
  const { timeZone } = timeFormat;
  const dayCount = differenceInCalendarDays(nowMs, timeMs, {
    in: timeZone === undefined ? undefined : tz(timeZone),
  });
  if (dayCount <= 0) return today;
  if (dayCount === 1) return yesterday;
  const date = formatTime(timeMs, dayPattern, timeFormat);
  return date.charAt(0).toUpperCase() + date.slice(1);
}

/** Groups the last 7 days of `alerts`, which are newest first, by calendar day. */
export function groupAlertsByDay(
  alerts: BridgeAlert[],
  nowMs: number,
  timeFormat: TimeFormat,
): AlertDay[] {
  const days: AlertDay[] = [];
  for (const alert of alerts.filter((entry) => isInHistory(entry, nowMs))) {
    const occurredAtMs = Date.parse(alert.occurredAt);
    const title = formatDayTitle(occurredAtMs, nowMs, timeFormat);
    const lastDay = days.at(-1);
    if (lastDay?.title === title) lastDay.alerts.push(alert);
    else days.push({ title, alerts: [alert] });
  }
  return days;
}
