import {
  CATALOG_BRIDGES,
  type CatalogBridge,
} from "@bascule/domain/catalog/bridges";
import type { MaintenanceWindow } from "@bascule/domain/schemas/bridge";
import type { PageReading } from "@bascule/domain/status/observations";

import { findNextArrivalMs, isArrivalText } from "./arrivalText";
import { endsWithBridgeName, isBridgeName } from "./bridgeNames";
import { extractPageText } from "./extractPageText";
import {
  parseMaintenanceNotices,
  parseMaintenanceWindows,
  type MaintenanceNotice,
} from "./maintenanceText";
import type { BridgeBlock, PageText } from "./pageText";
import {
  parseStatusText,
  UNKNOWN_STATUS,
  type StatusFields,
} from "./statusText";

export type RegionPage = {
  layout: PageText["layout"];
  /** Has every bridge of the region. One that was not understood is unknown. */
  readingsByBridgeId: Map<string, PageReading>;
  /** Bridges, statuses and notices that were expected and not understood. */
  problems: string[];
  /** Other text that has no effect on any reading. */
  ignoredTexts: string[];
};

type ParsedStatus = { fields: StatusFields; problem: string | null };

function rejectStatus(problem: string): ParsedStatus {
  return { fields: UNKNOWN_STATUS, problem };
}

/** `blocks` are those that have the name of one bridge. */
function parseStatus(blocks: BridgeBlock[], nowMs: number): ParsedStatus {
  const [block] = blocks;
  if (!block) return rejectStatus("missing from the page");
  if (blocks.some(({ statusText }) => statusText !== block.statusText)) {
    return rejectStatus("listed more than once, with different statuses");
  }
  const fields = parseStatusText(block.statusText, nowMs);
  if (!fields) return rejectStatus(`unrecognised status "${block.statusText}"`);
  if (fields.status === "open" && /raising soon/i.test(block.fullText)) {
    return rejectStatus('"Raising Soon" is outside the status element');
  }
  return { fields, problem: null };
}

function listWindows(
  bridge: CatalogBridge,
  detailTexts: string[],
  notices: MaintenanceNotice[],
): MaintenanceWindow[] {
  return [
    ...detailTexts.flatMap(parseMaintenanceWindows),
    ...notices
      .filter(({ subject }) => endsWithBridgeName(subject, bridge))
      .flatMap(({ windows }) => windows),
  ];
}

function isNoticeUnderstood(text: string): boolean {
  const notices = parseMaintenanceNotices(text);
  return (
    notices.length > 0 &&
    notices.every(
      ({ subject, windows }) =>
        windows.length > 0 &&
        CATALOG_BRIDGES.some((bridge) => endsWithBridgeName(subject, bridge)),
    )
  );
}

function listIgnoredTexts(block: BridgeBlock, isKnown: boolean): string[] {
  if (!isKnown) return [block.fullText];
  return block.detailTexts.filter(
    (text) =>
      !isArrivalText(text) && parseMaintenanceWindows(text).length === 0,
  );
}

/** Throws when `html` is truncated or names no bridge of `regionId`. */
export function parseRegionPage(
  html: string,
  regionId: string,
  nowMs: number,
): RegionPage {
  const { layout, blocks, noticeTexts } = extractPageText(html);
  const bridges = CATALOG_BRIDGES.filter(
    (bridge) => bridge.regionId === regionId,
  );
  const knownBlocks = blocks.filter(({ name }) =>
    bridges.some((bridge) => isBridgeName(name, bridge)),
  );
  if (knownBlocks.length === 0) {
    throw new Error(`The page names no bridge of regionId "${regionId}"`);
  }

  const notices = noticeTexts.flatMap(parseMaintenanceNotices);
  const readingsByBridgeId = new Map<string, PageReading>();
  const problems = noticeTexts
    .filter((text) => text !== "" && !isNoticeUnderstood(text))
    .map((text) => `unrecognised notice "${text}"`);

  for (const bridge of bridges) {
    const ownBlocks = blocks.filter(({ name }) => isBridgeName(name, bridge));
    const detailTexts = ownBlocks.flatMap((block) => block.detailTexts);
    const { fields, problem } = parseStatus(ownBlocks, nowMs);
    if (problem) problems.push(`${bridge.id}: ${problem}`);
    readingsByBridgeId.set(bridge.id, {
      ...fields,
      nextLiftAtMs: findNextArrivalMs(detailTexts, nowMs),
      maintenanceWindows: listWindows(bridge, detailTexts, notices),
    });
  }

  const ignoredTexts = blocks
    .flatMap((block) => listIgnoredTexts(block, knownBlocks.includes(block)))
    .filter((text) => text !== "");
  return { layout, readingsByBridgeId, problems, ignoredTexts };
}
