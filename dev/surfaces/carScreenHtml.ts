import { PALETTES, STATUS_SYMBOL_NAMES } from "@bascule/domain/display/palette";
import type { BridgeStatus } from "@bascule/domain/schemas/bridge";

import {
  buildCarList,
  buildCarMap,
  type CarDetail,
  type CarList,
  type CarRow,
  type CarSource,
} from "./carContent";
import { renderCarMap } from "./carMapHtml";
import { escapeHtml } from "./htmlBox";
import { drawSymbol } from "./symbolDrawings";

export type CarPlatform = "CarPlay" | "Android Auto";

const {
  background,
  surface,
  border,
  textPrimary,
  textSecondary,
  accent,
  onAccent,
} = PALETTES.dark;

export const CAR_CSS = `
.car { position: relative; display: flex; flex-direction: column; width: 480px; height: 288px; overflow: hidden;
  border-radius: 14px; background: ${background}; color: ${textPrimary}; font-size: 16px; line-height: 1.25 }
.car, .car * { box-sizing: border-box }
.car-header { display: flex; flex: none; align-items: center; gap: 8px; padding: 12px 16px 8px; font-weight: 600 }
.car-pill { padding: 5px 16px; border-radius: 99px; font-size: 14px; font-weight: 600; white-space: nowrap }
.car-filled { background: ${border} }
.car-primary { background: ${accent}; color: ${onAccent} }
.car-rows { flex: 1; min-height: 0; padding: 0 16px; overflow-y: auto; scrollbar-width: none }
.car-row { display: flex; align-items: center; gap: 12px; padding: 7px 0; font-weight: 500 }
.car-row + .car-row { border-top: 1px solid ${border} }
.car-text { flex: 1; min-width: 0 }
.car-line { color: ${textSecondary}; font-size: 14px; font-weight: 400; --line-limit: 1 }
.car-symbol { display: flex; flex: none; align-items: center; justify-content: center; font-size: 22px }
.car-empty { margin: auto; padding: 0 16px 24px; text-align: center; font-weight: 600 }
.car-actions { display: flex; justify-content: center; gap: 10px; padding: 6px 16px 12px }
.car-actions .car-pill { padding: 9px 20px }
.car-map { position: absolute; width: 100%; height: 100%; background: #222C2D }
.car-map polyline { fill: none; stroke: #1F4A63; stroke-width: 9; stroke-linejoin: round; stroke-linecap: round }
.car-map .car-symbol { height: 24px; font-size: 19px }
.car-panel { position: absolute; inset: 10px auto 10px 10px; display: flex; flex-direction: column; width: 286px;
  overflow: hidden; border-radius: 12px; background: ${surface} }
.car-panel .car-line { --line-limit: 2 }`;

function renderSymbol(status: BridgeStatus): string {
  const color = PALETTES.dark.status[status].fill;
  return `<div class="car-symbol" style="color:${color}">${drawSymbol(STATUS_SYMBOL_NAMES[status])}</div>`;
}

function renderLine(text: string | null): string {
  return text === null
    ? ""
    : `<div class="car-line surface-text">${escapeHtml(text)}</div>`;
}

function renderRow(
  title: string,
  lines: (string | null)[],
  status?: BridgeStatus,
): string {
  const text = `<div class="car-text">${escapeHtml(title)}${lines.map(renderLine).join("")}</div>`;
  return `<div class="car-row">${status ? renderSymbol(status) : ""}${text}</div>`;
}

function renderPill(title: string, className: string): string {
  return `<span class="car-pill ${className}">${escapeHtml(title)}</span>`;
}

function renderHeader(title: string, endHtml = ""): string {
  return `<div class="car-header"><span class="car-text">${escapeHtml(title)}</span>${endHtml}</div>`;
}

function renderRows(rowsHtml: string[]): string {
  return `<div class="car-rows">${rowsHtml.join("")}</div>`;
}

function renderEmptyState(
  title: string | null,
  message: string | null = null,
): string {
  return `<div class="car-empty">${escapeHtml(title ?? "")}${renderLine(message)}</div>`;
}

/** The first row carries the notice, as `CarList.listLines` decides in Kotlin. */
function renderAndroidRows({ rows, notice }: CarList): string {
  if (rows.length === 0) return renderEmptyState(notice);
  return renderRows(
    rows.map(({ name, summary, status }, index) =>
      renderRow(name, [summary, index === 0 ? notice : null], status),
    ),
  );
}

export function renderListScreen(
  source: CarSource,
  platform: CarPlatform,
): string {
  const { listTitle, mapTitle, noData } = source.document.labels.car;
  const list = buildCarList(source);
  if (platform === "Android Auto") {
    const mapButton = `<span class="car-symbol">${drawSymbol("map")}</span>`;
    return `<div class="car">${renderHeader("Bascule", mapButton)}${renderAndroidRows(list)}</div>`;
  }
  const header = renderHeader(listTitle, renderPill(mapTitle, "car-filled"));
  const rows = list.rows.map(({ name, summary, status }) =>
    renderRow(name, [summary], status),
  );
  const body =
    rows.length === 0
      ? renderEmptyState(noData.title, noData.message)
      : renderRows([renderLine(list.notice), ...rows]);
  return `<div class="car">${header}${body}</div>`;
}

export function renderMapScreen(
  source: CarSource,
  platform: CarPlatform,
): string {
  const { listTitle, mapTitle } = source.document.labels.car;
  const map = buildCarMap(source);
  const renderPickerRow = ({ name, statusLine, distance }: CarRow) =>
    renderRow(name, [statusLine, distance]);
  const panel =
    platform === "CarPlay"
      ? renderHeader(`‹\u2002${map.notice ?? listTitle}`) +
        renderRows(map.rows.map(renderPickerRow))
      : renderHeader(`‹\u2002${mapTitle}`) + renderAndroidRows(map);
  const mapHtml = renderCarMap(map.rows, source.position, ({ status }) =>
    renderSymbol(status),
  );
  return `<div class="car">${mapHtml}<div class="car-panel">${panel}</div></div>`;
}

export function renderDetailScreen(
  source: CarSource,
  platform: CarPlatform,
  detail: CarDetail,
): string {
  const labels = source.document.labels.car;
  const { row, statusText, otherCrossing, notice, actions } = detail;
  const crossingRow =
    otherCrossing === null
      ? ""
      : renderRow(labels.otherCrossing, [otherCrossing]);
  const rows =
    platform === "CarPlay"
      ? [renderRow(statusText, [row.distance]), crossingRow, renderLine(notice)]
      : [
          renderRow(labels.status, [statusText], row.status),
          crossingRow,
          renderRow(labels.distance, [
            row.distance ?? labels.noLocation,
            notice,
          ]),
        ];
  const buttons = actions.map(({ title }, index) =>
    renderPill(title, index === 0 ? "car-primary" : "car-filled"),
  );
  return `<div class="car">${renderHeader(`‹\u2002${row.name}`)}${renderRows(rows)}<div class="car-actions">${buttons.join("")}</div></div>`;
}
