import { getBridgeDisplay, type BridgeDisplay } from "../display/bridgeDisplay";
import { getStatusQualifier } from "../display/bridgeText";
import { DISPLAY_MESSAGES } from "../messages/displayMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { Bridge } from "../schemas/bridge";
import type { Locale } from "../schemas/common";
import type { WidgetText } from "./displayStatusSchema";
import { buildPlainText, buildTimedText } from "./timedText";
import {
  buildSinceAnswer,
  buildWidgetAnswer,
  type WidgetAnswer,
} from "./widgetAnswer";

function completeAnswer(
  answer: WidgetAnswer,
  display: BridgeDisplay,
  locale: Locale,
): WidgetText {
  const statusLabel = STATUS_MESSAGES[locale].status[display.status];
  return {
    symbolStatus: display.status,
    statusLabel,
    qualifier: getStatusQualifier(display, locale),
    caption: answer.caption,
    value: answer.value,
    valueKind: answer.valueKind,
    summary: answer.summary ?? buildPlainText(statusLabel),
    shortValue: answer.shortValue ?? buildPlainText(statusLabel),
    footnote: answer.footnote ?? null,
  };
}

/** The last known answer, without a promise that no longer holds at `nowMs`. */
function buildStaleAnswer(
  display: BridgeDisplay,
  nowMs: number,
  locale: Locale,
): WidgetAnswer {
  const answer = buildWidgetAnswer(display, locale);
  if (display.status === "open" || display.status === "unknown") return answer;
  if (answer.valueKind === "imminent" && display.sinceMs !== null) {
    return buildSinceAnswer(display.sinceMs, locale);
  }
  const { value, valueKind } = answer;
  const hasTimePassed = value.timeMs !== null && value.timeMs <= nowMs;
  return hasTimePassed
    ? { caption: DISPLAY_MESSAGES[locale].wasDue, value, valueKind }
    : answer;
}

/** Stale text keeps the last known symbol, word and time, and adds "as of". */
export function buildWidgetText(
  bridge: Bridge,
  nowMs: number,
  locale: Locale,
): WidgetText {
  const display = getBridgeDisplay(bridge, nowMs);
  if (display.status !== "unknown" || display.staleStatus === null) {
    return completeAnswer(buildWidgetAnswer(display, locale), display, locale);
  }
  const { updatedAtMs } = display;
  const { asOf } = STATUS_MESSAGES[locale];
  const lastDisplay = getBridgeDisplay(bridge, updatedAtMs);
  const answer = {
    ...buildStaleAnswer(lastDisplay, nowMs, locale),
    footnote: buildTimedText(updatedAtMs, "date", asOf),
  };
  return completeAnswer(answer, lastDisplay, locale);
}
