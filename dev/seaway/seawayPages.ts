// These pages are constructed from descriptions of the Seaway's markup in
// public clients. They are not captures of the real service.

import type { CatalogBridge } from "@bascule/domain/catalog/bridges";
import type { MaintenanceWindow } from "@bascule/domain/schemas/bridge";
import {
  formatTime,
  getSeawayTimeFormat,
} from "@bascule/domain/time/timeFormats";

export type PageBlock = {
  name: string;
  statusText: string;
  detailTexts?: string[];
};

export type StandInBridge = {
  catalogBridge: CatalogBridge;
  statusText: string;
  nextArrivalAtMs: number | null;
  maintenanceWindows: MaintenanceWindow[];
};

const CARD_LAYOUT_REGION_ID = "beauharnois";

function renderDocument(body: string): string {
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Seaway bridge status</title></head>
<body>
${body}
</body>
</html>
`;
}

export const MAINTENANCE_PAGE = renderDocument(
  "<h1>Scheduled maintenance</h1><p>The site will be available shortly.</p>",
);

function renderTableBlock(block: PageBlock): string {
  const { name, statusText, detailTexts = [] } = block;
  const details = detailTexts.map(
    (text) => `<tr><td><span class="lgtextblack10">${text}</span></td></tr>`,
  );
  return `<table id="grey_box">
  <tr><td><span class="lgtextblack">${name}</span></td></tr>
  <tr><td><span id="status">${statusText}</span></td></tr>
  ${details.join("\n")}
</table>`;
}

export function renderTablePage(
  blocks: PageBlock[],
  noticeTexts: string[] = [],
): string {
  const notices = noticeTexts.map(
    (text) => `<div class="closuretext">${text}</div>`,
  );
  return renderDocument(`<h2>Bridge Status</h2>
<p>Last refreshed at: </p>
${blocks.map(renderTableBlock).join("\n")}
${notices.join("\n")}
<p>Data for All Bridge Lifts Forecasted to Take Place in the Next 60 Minutes (as of )</p>`);
}

function renderCard({ name, statusText, detailTexts = [] }: PageBlock): string {
  const titles = statusText
    .split(/ (?=\()/)
    .map((text) => `<h1 class="status-title">${text}</h1>`);
  const details = detailTexts.map((text) => `<p class="item-data">${text}</p>`);
  return `<div class="bridge-item">
  <h3>${name}</h3>
  ${titles.join("")}
  <div class="bridge-lift-container">${details.join("")}</div>
</div>`;
}

export function renderCardPage(blocks: PageBlock[]): string {
  return renderDocument(`<div class="new-bridgestatus-container">
${blocks.map(renderCard).join("\n")}
</div>`);
}

/** Formats `time`, an instant or epoch milliseconds, in the pages' zone. */
function formatPageTime(time: number | string, pattern: string): string {
  const timeMs = new Date(time).getTime();
  return formatTime(timeMs, pattern, getSeawayTimeFormat("en"));
}

function getNumberedName({ upstreamName, officialNumber }: CatalogBridge) {
  return officialNumber === null || upstreamName.includes("Bridge")
    ? upstreamName
    : `${upstreamName} (Bridge ${officialNumber})`;
}

function buildTableBlock(bridge: StandInBridge): PageBlock {
  const { catalogBridge, statusText, nextArrivalAtMs } = bridge;
  const arrival =
    nextArrivalAtMs === null
      ? "----"
      : formatPageTime(nextArrivalAtMs, "HH:mm");
  return {
    name: getNumberedName(catalogBridge),
    statusText,
    detailTexts: [`Next Arrival: ${arrival}`],
  };
}

function buildNotices(bridge: StandInBridge): string[] {
  return bridge.maintenanceWindows.map(({ startsAt, endsAt }) => {
    const interval = [startsAt, endsAt]
      .map((instant) => formatPageTime(instant, "MMM d, yyyy HH:mm"))
      .join(" - ")
      .toUpperCase();
    return `${getNumberedName(bridge.catalogBridge)} Closure. ${interval} (24/7)`;
  });
}

function buildCard(bridge: StandInBridge): PageBlock {
  const { catalogBridge, statusText, nextArrivalAtMs } = bridge;
  const liftText =
    nextArrivalAtMs === null
      ? "No anticipated bridge lifts"
      : `Commercial Vessel: ${formatPageTime(nextArrivalAtMs, "HH:mm")}*`;
  const maintenanceTexts = bridge.maintenanceWindows.map(
    ({ startsAt, endsAt }) =>
      [startsAt, endsAt]
        .map((instant) => formatPageTime(instant, "yyyy-MM-dd HH:mm"))
        .join(" until "),
  );
  return {
    name: catalogBridge.upstreamName,
    statusText,
    detailTexts: [liftText, ...maintenanceTexts],
  };
}

/** The page of `regionId` in the layout that the Seaway uses for it. */
export function renderRegionPage(
  regionId: string,
  bridges: StandInBridge[],
): string {
  return regionId === CARD_LAYOUT_REGION_ID
    ? renderCardPage(bridges.map(buildCard))
    : renderTablePage(
        bridges.map(buildTableBlock),
        bridges.flatMap(buildNotices),
      );
}
