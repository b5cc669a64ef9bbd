import { selectForm } from "@bascule/domain/displayStatus/displayForms";
import type {
  DisplayBridge,
  DisplayCrossing,
  DisplayStatus,
  TimedText,
} from "@bascule/domain/displayStatus/displayStatusSchema";
import type { SharedSettings } from "@bascule/domain/displayStatus/sharedSettings";
import { formatTimedText } from "@bascule/domain/displayStatus/timedText";
import {
  getDistanceMeters,
  sortByDistance,
} from "@bascule/domain/geography/distance";
import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import type { Coordinates, Locale } from "@bascule/domain/schemas/common";
import type { Units } from "@bascule/domain/schemas/preferences";

// No JavaScript runs in the car. This is the reference for CarSource.swift and
// CarSource.kt: it writes their fixtures and feeds the gallery.

const MAX_PIN_COUNT = 12;
const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

export type CarSource = {
  document: DisplayStatus;
  settings: Pick<
    SharedSettings,
    "followedBridgeIds" | "uses24HourClock" | "units" | "navApp"
  >;
  position: Coordinates | null;
  isOffline: boolean;
  nowMs: number;
  timeZone?: string;
};

export type CarRow = Coordinates & {
  id: string;
  name: string;
  status: BridgeStatus;
  statusLine: string;
  distance: string | null;
  summary: string;
};

export type CarList = { rows: CarRow[]; notice: string | null };

type CarAction = { title: string; iosUrls: string[]; androidUri: string };

export type CarDetail = {
  row: CarRow;
  statusText: string;
  otherCrossing: string | null;
  notice: string | null;
  /** The first is the primary one. */
  actions: CarAction[];
};

function joinParts(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(" · ");
}

/** "0.2 km", "2.9 km" or "18 mi". */
export function formatCarDistance(
  distanceMeters: number,
  units: Units,
  locale: Locale,
): string {
  const value = distanceMeters / METERS_PER_UNIT[units];
  const rounded =
    value < 10 ? Math.max(1, Math.round(value * 10)) / 10 : Math.round(value);
  return `${rounded.toLocaleString(locale, { useGrouping: false })}\u00A0${units}`;
}

function formatText(
  { document, settings, nowMs, timeZone }: CarSource,
  text: TimedText,
): string {
  const { uses24HourClock } = settings;
  return formatTimedText(text, nowMs, {
    locale: document.locale,
    uses24HourClock,
    timeZone,
  });
}

function getDistanceText(
  { document, settings, position }: CarSource,
  point: Coordinates,
): string | null {
  return (
    position &&
    formatCarDistance(
      getDistanceMeters(position, point),
      settings.units,
      document.locale,
    )
  );
}

function getOfflineNotice(source: CarSource): string | null {
  return source.isOffline
    ? formatText(source, source.document.labels.car.offline)
    : null;
}

function buildRow(source: CarSource, bridge: DisplayBridge): CarRow {
  const { id, name, lat, lng, note } = bridge;
  const { status, car } = selectForm(bridge, source.nowMs);
  const statusLine = joinParts(formatText(source, car.statusLine), note);
  const distance = getDistanceText(source, bridge);
  return {
    id,
    name,
    lat,
    lng,
    status,
    statusLine,
    distance,
    summary: joinParts(statusLine, distance),
  };
}

function sortBridges({
  document,
  settings,
  position,
}: CarSource): DisplayBridge[] {
  if (position) return sortByDistance(document.bridges, position);
  const { followedBridgeIds } = settings;
  return [
    ...followedBridgeIds.flatMap((bridgeId) =>
      document.bridges.filter(({ id }) => id === bridgeId),
    ),
    ...document.bridges.filter(({ id }) => !followedBridgeIds.includes(id)),
  ];
}

function getNotice(source: CarSource, bridges: DisplayBridge[]): string | null {
  const { document, settings, position } = source;
  const labels = document.labels.car;
  if (document.bridges.length === 0) return labels.noData.title;
  if (bridges.length === 0) return labels.nothingNearby[settings.units];
  return getOfflineNotice(source) ?? (position ? null : labels.noLocation);
}

function buildRows(source: CarSource, bridges: DisplayBridge[]): CarList {
  return {
    rows: bridges.map((bridge) => buildRow(source, bridge)),
    notice: getNotice(source, bridges),
  };
}

export function buildCarList(source: CarSource): CarList {
  return buildRows(source, sortBridges(source));
}

export function buildCarMap(source: CarSource): CarList {
  const { document, position } = source;
  const bridges = sortBridges(source).filter(
    (bridge) =>
      !position ||
      getDistanceMeters(position, bridge) <= document.nearbyRadiusMeters,
  );
  return buildRows(source, bridges.slice(0, MAX_PIN_COUNT));
}

function buildAction(
  { settings, position }: CarSource,
  title: string,
  { destinations }: DisplayCrossing,
): CarAction {
  const bankPoints = destinations.map((destination) => ({
    ...destination.bankPoint,
    destination,
  }));
  const [nearest] = position
    ? sortByDistance(bankPoints, position)
    : bankPoints;
  if (!nearest)
    throw new Error(`No destination for the action with title "${title}"`);
  const { lat, lng, urls } = nearest.destination;
  const preferredUrl =
    settings.navApp === "ask" ? urls.apple : urls[settings.navApp];
  return {
    title,
    iosUrls: [...new Set([preferredUrl, urls.apple])],
    androidUri: `geo:${lat},${lng}`,
  };
}

function describeCrossing(
  source: CarSource,
  crossing: DisplayCrossing | DisplayBridge,
): string {
  return "forms" in crossing
    ? joinParts(crossing.name, buildRow(source, crossing).summary)
    : joinParts(
        crossing.name,
        crossing.note,
        getDistanceText(source, crossing),
      );
}

export function buildCarDetail(
  source: CarSource,
  bridgeId: string,
): CarDetail | null {
  const { bridges, fixedCrossings, labels } = source.document;
  const bridge = bridges.find(({ id }) => id === bridgeId);
  if (!bridge) return null;
  const row = buildRow(source, bridge);
  const { detailLine, otherCrossingId } = selectForm(bridge, source.nowMs).car;
  const crossing = [...bridges, ...fixedCrossings].find(
    ({ id }) => id === otherCrossingId,
  );
  const noCrossingText =
    row.status === "closed" ? labels.car.noOtherCrossing : null;
  return {
    row,
    statusText: joinParts(
      row.statusLine,
      detailLine && formatText(source, detailLine),
    ),
    otherCrossing: crossing
      ? describeCrossing(source, crossing)
      : noCrossingText,
    notice: getOfflineNotice(source),
    actions: [
      ...(crossing
        ? [buildAction(source, labels.car.navigateToOtherCrossing, crossing)]
        : []),
      buildAction(source, labels.car.navigate, bridge),
    ],
  };
}
