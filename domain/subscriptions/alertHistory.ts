import { formatRelativeDay } from "../display/dayText";
import type { BridgeAlert } from "../schemas/alert";
import { DAY_MS } from "../time/durations";
import type { TimeFormat } from "../time/timeFormats";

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

/** Groups the last 7 days of `alerts`, which are newest first, by calendar day. */
export function groupAlertsByDay(
  alerts: BridgeAlert[],
  nowMs: number,
  timeFormat: TimeFormat,
): AlertDay[] {
  const days: AlertDay[] = [];
  for (const alert of alerts.filter((entry) => isInHistory(entry, nowMs))) {
    const occurredAtMs = Date.parse(alert.occurredAt);
    const title = formatRelativeDay(occurredAtMs, nowMs, timeFormat);
    const lastDay = days.at(-1);
    if (lastDay?.title === title) lastDay.alerts.push(alert);
    else days.push({ title, alerts: [alert] });
  }
  return days;
}
