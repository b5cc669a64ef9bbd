import { displayStatusSchema } from "@bascule/domain/displayStatus/displayStatusSchema";
import { localeSchema, type Locale } from "@bascule/domain/schemas/common";
import type { FastifyInstance } from "fastify";

import type { DeviceState } from "../standIns/simulatedDevice";
import {
  renderActivityGallery,
  renderActivitySection,
} from "../surfaces/activityGallery";
import { renderCarGallery, renderCarPreview } from "../surfaces/carGallery";
import { renderSurfacePage } from "../surfaces/surfacePage";
import {
  renderWidgetGallery,
  renderWidgetPreviews,
} from "../surfaces/widgetGallery";
import type { DeviceHub } from "./deviceHub";

const PREVIEW_REFRESH_SECONDS = 3;

type Surface = {
  /** An HTML document with every state. */
  renderGallery: (locale: Locale) => string;
  /** An HTML document with what `device` shows now. */
  renderPreview: (device: DeviceState, serverUrl: string) => Promise<string>;
};

async function renderRunningActivities({
  activities,
}: DeviceState): Promise<string> {
  const nowMs = Date.now();
  const sections = activities
    .filter(({ dismissAtMs }) => dismissAtMs === null || dismissAtMs > nowMs)
    .map(({ props, staleAtMs }) =>
      renderActivitySection("Running", props, {
        nowMs,
        isStale: staleAtMs !== null && nowMs > staleAtMs,
      }),
    );
  return renderSurfacePage(
    "Live Activity",
    sections.join("") || "<p>Tap Follow live on a closed bridge.</p>",
  );
}

async function fetchDisplayStatus(serverUrl: string) {
  const response = await fetch(`${serverUrl}/display-status?locale=en`);
  return displayStatusSchema.parse(await response.json());
}

function getPermittedPosition({ locationPermission, position }: DeviceState) {
  return locationPermission === "granted" ? position : null;
}

async function renderInstalledWidgets(
  device: DeviceState,
  serverUrl: string,
): Promise<string> {
  return renderWidgetPreviews(await fetchDisplayStatus(serverUrl), {
    selections:
      device.widgetSelections.length > 0
        ? device.widgetSelections
        : ["carlton-st", "nearest"],
    lastLocation: getPermittedPosition(device),
    uses24HourClock: device.uses24HourClock,
    nowMs: Date.now(),
  });
}

async function renderCarScreens(
  device: DeviceState,
  serverUrl: string,
): Promise<string> {
  return renderCarPreview(await fetchDisplayStatus(serverUrl), {
    position: getPermittedPosition(device),
    uses24HourClock: device.uses24HourClock,
    nowMs: Date.now(),
  });
}

export const SURFACES: Record<string, Surface> = {
  activity: {
    renderGallery: renderActivityGallery,
    renderPreview: renderRunningActivities,
  },
  widget: {
    renderGallery: renderWidgetGallery,
    renderPreview: renderInstalledWidgets,
  },
  car: { renderGallery: renderCarGallery, renderPreview: renderCarScreens },
};

export const SURFACE_NAMES = Object.keys(SURFACES);

export function registerSurfaceRoutes(
  app: FastifyInstance,
  serverUrl: string,
  deviceHub: DeviceHub,
): void {
  for (const [name, { renderGallery, renderPreview }] of Object.entries(
    SURFACES,
  )) {
    app.get<{ Params: { locale: string } }>(
      `/galleries/${name}/:locale`,
      ({ params }, reply) =>
        reply
          .type("text/html")
          .send(renderGallery(localeSchema.parse(params.locale))),
    );
    app.get(`/previews/${name}`, async (_request, reply) => {
      const device = deviceHub.getDeviceState();
      reply.type("text/html").header("refresh", PREVIEW_REFRESH_SECONDS);
      return device === null
        ? "Open the app first."
        : renderPreview(device, serverUrl);
    });
  }
}
