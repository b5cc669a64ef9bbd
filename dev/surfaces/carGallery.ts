import type { DisplayStatus } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { Coordinates, Locale } from "@bascule/domain/schemas/common";

import { buildSharedSettings } from "../builders/displayBuilders";
import { buildCarDetail, buildCarList, type CarSource } from "./carContent";
import {
  CAR_CSS,
  renderDetailScreen,
  renderListScreen,
  renderMapScreen,
  type CarPlatform,
} from "./carScreenHtml";
import {
  buildCarStateSource,
  CAR_STATES,
  getDetailBridgeId,
} from "./carStates";
import { renderFigure, renderSection, renderSurfacePage } from "./surfacePage";

const PLATFORMS: CarPlatform[] = ["CarPlay", "Android Auto"];

const CAR_NOTICE =
  "Approximation: the rows, text and colours that the car receives, drawn as HTML. " +
  "CarPlay and Android Auto draw their own templates and maps.";

function renderScreens(
  heading: string,
  source: CarSource,
  bridgeId: string | undefined,
): string[] {
  const detail =
    bridgeId === undefined ? null : buildCarDetail(source, bridgeId);
  return PLATFORMS.map((platform) =>
    renderSection(`${platform}: ${heading}`, [
      renderFigure("List", renderListScreen(source, platform)),
      renderFigure("Map", renderMapScreen(source, platform)),
      ...(detail
        ? [renderFigure("Detail", renderDetailScreen(source, platform, detail))]
        : []),
    ]),
  );
}

function renderCarPage(title: string, sections: string[]): string {
  return renderSurfacePage(
    title,
    `<style>${CAR_CSS}</style>${sections.join("")}`,
    CAR_NOTICE,
  );
}

/** An HTML page with every state of both car displays. */
export function renderCarGallery(locale: Locale): string {
  return renderCarPage(
    `Car (${locale})`,
    CAR_STATES.flatMap((state) =>
      renderScreens(
        state.name,
        buildCarStateSource(state, locale),
        getDetailBridgeId(state),
      ),
    ),
  );
}

export type CarPreviewOptions = Partial<CarSource["settings"]> & {
  position: Coordinates | null;
  nowMs: number;
};

/** An HTML page with `document` on both displays. The detail is of the first closed row, or else the first. */
export function renderCarPreview(
  document: DisplayStatus,
  { position, nowMs, ...settings }: CarPreviewOptions,
): string {
  const source = {
    document,
    settings: buildSharedSettings(settings),
    position,
    nowMs,
    isOffline: false,
  };
  const { rows } = buildCarList(source);
  const detailRow = rows.find(({ status }) => status === "closed") ?? rows[0];
  return renderCarPage("Car", renderScreens("now", source, detailRow?.id));
}
