import type { BridgeDisplay } from "../display/bridgeDisplay";
import { getStatusQualifier } from "../display/bridgeText";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { Locale } from "../schemas/common";
import type { CarText, TimedText } from "./displayStatusSchema";
import { buildPlainText, buildTimedText } from "./timedText";
import { buildWidgetAnswer } from "./widgetAnswer";

type CarLines = Pick<CarText, "statusLine" | "detailLine">;

const SEPARATOR = " · ";

/** The text that follows the status label. */
function buildEstimateText(
  display: BridgeDisplay,
  locale: Locale,
): TimedText | null {
  if (display.status === "unknown" && display.staleStatus !== null) {
    const formatMessage =
      STATUS_MESSAGES[locale].staleStatus[display.staleStatus];
    return buildTimedText(display.updatedAtMs, "date_and_time", formatMessage);
  }
  if (display.status === "closing_soon") {
    // The status label already has the verb.
    return display.closingAtMs === null
      ? null
      : buildTimedText(display.closingAtMs, "time", (time) => `~${time}`);
  }
  const answer = buildWidgetAnswer(display, locale);
  if (display.status === "open") return answer.footnote ?? null;
  if (answer.valueKind === "notice") return answer.value;
  return answer.summary ?? null;
}

function buildDetailLine(
  display: BridgeDisplay,
  locale: Locale,
): TimedText | null {
  if (display.status !== "closed") return null;
  const { estimate } = display;
  // "Work until May 7" already says that it is maintenance.
  if (estimate.kind === "maintenance" && estimate.endsAtMs !== null)
    return null;
  const qualifier = getStatusQualifier(display, locale);
  return qualifier === null
    ? (buildWidgetAnswer(display, locale).footnote ?? null)
    : buildPlainText(qualifier);
}

/**
 * A driver cannot check a footnote, so a stale status reads "Unknown" here, as
 * in the app.
 */
export function buildCarLines(
  display: BridgeDisplay,
  locale: Locale,
): CarLines {
  const statusLabel = STATUS_MESSAGES[locale].status[display.status];
  const estimate = buildEstimateText(display, locale);
  return {
    statusLine:
      estimate === null
        ? buildPlainText(statusLabel)
        : {
            ...estimate,
            template: `${statusLabel}${SEPARATOR}${estimate.template}`,
          },
    detailLine: buildDetailLine(display, locale),
  };
}
