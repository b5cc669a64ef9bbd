import { STATUS_MAX_AGE_MS } from "../display/freshness";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import { formatClockTime } from "../time/timeFormats";
import {
  buildWidgetContent,
  getSourceTimeFormat,
  type WidgetContent,
  type WidgetSource,
} from "./widgetContent";
import type { WidgetSelection } from "./widgetSelection";

export type AndroidWidgetContent = WidgetContent & {
  /** "as of 08:14", for the oldest row that is not stale. A stale row has its own. */
  asOf?: string;
};

/**
 * An Android widget is a picture that the system can replace late, so a current
 * status also says when it was read.
 */
export function buildAndroidWidgetContent(
  source: WidgetSource,
  selection: WidgetSelection,
  nowMs: number,
): AndroidWidgetContent {
  const content = buildWidgetContent(source, selection, nowMs);
  const { bridges, locale } = source.document;
  const readTimesMs = bridges
    .filter(({ id }) =>
      content.rows.some((row) => row.id === id && !row.isStale),
    )
    .map(({ staleAtMs }) => staleAtMs - STATUS_MAX_AGE_MS);
  if (readTimesMs.length === 0) return content;
  const time = formatClockTime(
    Math.min(...readTimesMs),
    getSourceTimeFormat(source),
  );
  return { ...content, asOf: STATUS_MESSAGES[locale].asOf(time) };
}
