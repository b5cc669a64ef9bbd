import { sortByDistance } from "../geography/distance";
import type { BridgeStatus } from "../schemas/bridge";
import type { TimeFormat } from "../time/timeFormats";
import { selectForm } from "./displayForms";
import type { SharedSettings } from "./sharedSettings";
import type {
  DisplayBridge,
  DisplayStatus,
  TimedText,
  WidgetText,
} from "./displayStatusSchema";
import { formatTimedText } from "./timedText";
import {
  FOLLOWS_SELECTION,
  MAX_FOLLOWS_ROW_COUNT,
  NEAREST_SELECTION,
  type WidgetSelection,
} from "./widgetSelection";

// iOS builds this content in Swift (WidgetContent.swift), because no
// JavaScript of the app runs there. Shared fixtures keep the two equal.

export type WidgetRow = {
  id: string;
  name: string;
  url: string;
  status: BridgeStatus;
  symbolStatus: BridgeStatus;
  symbolName: DisplayStatus["symbolNames"][BridgeStatus];
  isStale: boolean;
  statusLabel: string;
  qualifier?: string;
  caption?: string;
  value: string;
  valueKind: WidgetText["valueKind"];
  summary: string;
  shortValue: string;
  footnote?: string;
};

export type WidgetNotice = {
  kind: "noData" | "noLocation" | "noFollows";
  title: string;
  message: string;
};

/** The props of every widget layout. `notice` is set when `rows` is empty. */
export type WidgetContent = {
  palettes: DisplayStatus["palettes"];
  /** Opened by a tap outside the rows of a list. */
  url: string;
  rows: WidgetRow[];
  notice?: WidgetNotice;
  /** "Nearest", on a widget with that selection. */
  nearestLabel?: string;
};

export type WidgetSource = {
  document: DisplayStatus;
  settings: Pick<
    SharedSettings,
    "followedBridgeIds" | "lastLocation" | "uses24HourClock"
  >;
  /** An IANA time zone. Omitted on the phone, which uses its own. */
  timeZone?: string;
};

function selectBridges(
  { document: { bridges }, settings }: WidgetSource,
  selection: WidgetSelection,
): DisplayBridge[] {
  if (selection === NEAREST_SELECTION) {
    const { lastLocation } = settings;
    return lastLocation
      ? sortByDistance(bridges, lastLocation).slice(0, 1)
      : [];
  }
  const bridgeIds =
    selection === FOLLOWS_SELECTION
      ? settings.followedBridgeIds.slice(0, MAX_FOLLOWS_ROW_COUNT)
      : [selection];
  return bridgeIds.flatMap(
    (bridgeId) => bridges.find(({ id }) => id === bridgeId) ?? [],
  );
}

export function getSourceTimeFormat({
  document,
  settings,
  timeZone,
}: WidgetSource): TimeFormat {
  const { uses24HourClock } = settings;
  return { locale: document.locale, uses24HourClock, timeZone };
}

function buildRow(
  source: WidgetSource,
  bridge: DisplayBridge,
  nowMs: number,
): WidgetRow {
  const { status, widget } = selectForm(bridge, nowMs);
  const timeFormat = getSourceTimeFormat(source);
  const format = (text: TimedText) => formatTimedText(text, nowMs, timeFormat);
  return {
    id: bridge.id,
    name: bridge.name,
    url: bridge.url,
    status,
    symbolStatus: widget.symbolStatus,
    symbolName: source.document.symbolNames[widget.symbolStatus],
    isStale: nowMs > bridge.staleAtMs,
    statusLabel: widget.statusLabel,
    qualifier: widget.qualifier ?? undefined,
    caption: widget.caption ?? undefined,
    value: format(widget.value),
    valueKind: widget.valueKind,
    summary: format(widget.summary),
    shortValue: format(widget.shortValue),
    footnote: widget.footnote ? format(widget.footnote) : undefined,
  };
}

function getNoticeKind(
  document: DisplayStatus,
  selection: WidgetSelection,
): WidgetNotice["kind"] {
  if (document.bridges.length === 0) return "noData";
  if (selection === NEAREST_SELECTION) return "noLocation";
  return selection === FOLLOWS_SELECTION ? "noFollows" : "noData";
}

/** What a widget with `selection` shows at the server time `nowMs`. */
export function buildWidgetContent(
  source: WidgetSource,
  selection: WidgetSelection,
  nowMs: number,
): WidgetContent {
  const { palettes, urls, labels } = source.document;
  const rows = selectBridges(source, selection).map((bridge) =>
    buildRow(source, bridge, nowMs),
  );
  const [firstRow] = rows;
  if (!firstRow) {
    const kind = getNoticeKind(source.document, selection);
    const url = kind === "noLocation" ? urls.nearest : urls.home;
    return { palettes, url, rows, notice: { kind, ...labels.widget[kind] } };
  }
  return {
    palettes,
    url: selection === FOLLOWS_SELECTION ? urls.home : firstRow.url,
    rows,
    nearestLabel:
      selection === NEAREST_SELECTION ? labels.widget.nearest : undefined,
  };
}

/** The times after `nowMs` at which the content changes, ascending. */
export function listContentChangeTimes(
  source: WidgetSource,
  selection: WidgetSelection,
  nowMs: number,
): number[] {
  const startTimes = selectBridges(source, selection).flatMap(({ forms }) =>
    forms.slice(1).map(({ startsAtMs }) => startsAtMs),
  );
  return [...new Set(startTimes)]
    .filter((timeMs) => timeMs > nowMs)
    .sort((first, second) => first - second);
}
