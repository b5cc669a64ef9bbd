import {
  formatClockTime,
  formatClockTimeOrDate,
  formatClockTimeWithDate,
  type TimeFormat,
} from "../time/timeFormats";
import { TIME_PLACEHOLDER, type TimedText } from "./displayStatusSchema";

export function buildPlainText(template: string): TimedText {
  return { template, timeMs: null, otherDayStyle: "time" };
}

/** Text around `timeMs`. Without `formatMessage`, the text is the time alone. */
export function buildTimedText(
  timeMs: number,
  otherDayStyle: TimedText["otherDayStyle"],
  formatMessage: (time: string) => string = (time) => time,
): TimedText {
  return { template: formatMessage(TIME_PLACEHOLDER), timeMs, otherDayStyle };
}

/** The counterpart of `TimeFormatter.format` in Swift. */
export function formatTimedText(
  { template, timeMs, otherDayStyle }: TimedText,
  nowMs: number,
  timeFormat: TimeFormat,
): string {
  if (timeMs === null) return template;
  const time = {
    time: () => formatClockTime(timeMs, timeFormat),
    date: () => formatClockTimeOrDate(timeMs, nowMs, timeFormat),
    date_and_time: () => formatClockTimeWithDate(timeMs, nowMs, timeFormat),
  }[otherDayStyle]();
  return template.replace(TIME_PLACEHOLDER, time);
}
