import type { BridgeDisplay } from "../display/bridgeDisplay";
import { DISPLAY_MESSAGES } from "../messages/displayMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { Locale } from "../schemas/common";
import type { TimedText, WidgetText } from "./displayStatusSchema";
import { buildPlainText, buildTimedText } from "./timedText";

type DisplayOf<Status> = Extract<BridgeDisplay, { status: Status }>;

/** The answer to "when?". An omitted text defaults to the status label. */
export type WidgetAnswer = Pick<WidgetText, "caption" | "value" | "valueKind"> &
  Partial<Pick<WidgetText, "summary" | "shortValue" | "footnote">>;

export function buildSinceAnswer(
  sinceMs: number,
  locale: Locale,
): WidgetAnswer {
  return {
    caption: DISPLAY_MESSAGES[locale].since,
    value: buildTimedText(sinceMs, "date"),
    valueKind: "time",
  };
}

function buildNoticeAnswer(notice: string): WidgetAnswer {
  return { caption: null, value: buildPlainText(notice), valueKind: "notice" };
}

function buildEstimateAnswer(
  caption: string,
  value: TimedText,
  formatSummary: (time: string) => string,
): WidgetAnswer {
  const summary = { ...value, template: formatSummary(value.template) };
  return { caption, value, valueKind: "time", summary, shortValue: value };
}

function buildOpenAnswer(
  { sinceMs, nextLiftAtMs }: DisplayOf<"open">,
  locale: Locale,
): WidgetAnswer {
  const { nextShip } = STATUS_MESSAGES[locale];
  return {
    ...buildSinceAnswer(sinceMs, locale),
    footnote:
      nextLiftAtMs === null
        ? null
        : buildTimedText(nextLiftAtMs, "time", nextShip),
  };
}

function buildClosingAnswer(
  { closingAtMs }: DisplayOf<"closing_soon">,
  locale: Locale,
): WidgetAnswer {
  const { closes, soon, closesAround, closesAt } = DISPLAY_MESSAGES[locale];
  if (closingAtMs === null) {
    const value = buildPlainText(soon);
    return { caption: closes, value, valueKind: "imminent", shortValue: value };
  }
  const value = buildTimedText(closingAtMs, "time");
  return buildEstimateAnswer(closesAround, value, closesAt);
}

function buildClosedAnswer(
  { estimate, sinceMs }: DisplayOf<"closed">,
  locale: Locale,
): WidgetAnswer {
  const messages = { ...STATUS_MESSAGES[locale], ...DISPLAY_MESSAGES[locale] };
  const closedSince =
    sinceMs === null
      ? undefined
      : buildTimedText(sinceMs, "date", messages.closedSince);
  switch (estimate.kind) {
    case "expected":
    case "overdue":
      return buildEstimateAnswer(
        messages.reopensAround,
        buildTimedText(estimate.reopenAtMs, "time"),
        messages.reopensAt,
      );
    case "any_minute":
      return {
        caption: messages.reopens,
        value: buildPlainText(messages.anyMinute),
        valueKind: "imminent",
        summary: buildPlainText(messages.reopensAnyMinute),
        footnote:
          estimate.usuallyByMs === null
            ? null
            : buildTimedText(estimate.usuallyByMs, "time", messages.usuallyBy),
      };
    case "maintenance":
      return estimate.endsAtMs === null
        ? buildNoticeAnswer(messages.noEndDate)
        : buildEstimateAnswer(
            messages.maintenanceUntil,
            buildTimedText(estimate.endsAtMs, "date"),
            messages.workUntil,
          );
    case "no_estimate":
      return {
        ...buildNoticeAnswer(messages.noEstimate),
        summary: closedSince,
      };
  }
}

export function buildWidgetAnswer(
  display: BridgeDisplay,
  locale: Locale,
): WidgetAnswer {
  switch (display.status) {
    case "open":
      return buildOpenAnswer(display, locale);
    case "closing_soon":
      return buildClosingAnswer(display, locale);
    case "closed":
      return buildClosedAnswer(display, locale);
    case "unknown":
      return buildNoticeAnswer(DISPLAY_MESSAGES[locale].notReported);
  }
}
