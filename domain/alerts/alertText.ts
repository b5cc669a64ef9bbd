import { findCatalogBridge } from "../catalog/bridges";
import { formatClosureDuration } from "../display/durationText";
import { PUSH_ALERT_MESSAGES } from "../messages/pushAlertMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { BridgeAlert } from "../schemas/alert";
import type { Locale } from "../schemas/common";
import { SECOND_MS } from "../time/durations";
import { formatClockTimeWithDate, type TimeFormat } from "../time/timeFormats";

export type AlertText = { title: string; body: string };

function getTitle(alert: BridgeAlert, locale: Locale): string {
  const messages = PUSH_ALERT_MESSAGES[locale];
  const bridgeName =
    findCatalogBridge(alert.bridgeId)?.names[locale] ?? alert.bridgeId;
  switch (alert.kind) {
    case "closed":
      return alert.isMaintenance
        ? messages.maintenanceTitle(bridgeName)
        : messages.closedTitle(bridgeName);
    case "reopened":
      return alert.isClosingAgain
        ? messages.closingAgainTitle(bridgeName)
        : messages.reopenedTitle(bridgeName);
    case "closing_soon":
      return messages.closingSoonTitle(bridgeName);
  }
}

function getSummary(alert: BridgeAlert, timeFormat: TimeFormat): string {
  const { locale } = timeFormat;
  const messages = PUSH_ALERT_MESSAGES[locale];
  const time =
    alert.expectedAt &&
    formatClockTimeWithDate(
      Date.parse(alert.expectedAt),
      Date.parse(alert.occurredAt),
      timeFormat,
    );
  switch (alert.kind) {
    case "closed":
      if (alert.isMaintenance) {
        return time
          ? messages.maintenanceEnd(time)
          : STATUS_MESSAGES[locale].noEndDate;
      }
      return time
        ? messages.expectedReopening(time)
        : STATUS_MESSAGES[locale].noEstimate;
    case "reopened":
      return alert.durationSec === null
        ? messages.openToTraffic
        : messages.closureDuration(
            formatClosureDuration(alert.durationSec * SECOND_MS, locale),
          );
    case "closing_soon":
      return time ? messages.expectedClosing(time) : messages.liftExpected;
  }
}

/**
 * The text of a notification and of its history row. It has clock times only,
 * because a notification can be read long after it arrived.
 */
export function getAlertText(
  alert: BridgeAlert,
  timeFormat: TimeFormat,
): AlertText {
  const summary = getSummary(alert, timeFormat);
  return {
    title: getTitle(alert, timeFormat.locale),
    body: alert.vesselName ? `${summary} · ${alert.vesselName}` : summary,
  };
}
