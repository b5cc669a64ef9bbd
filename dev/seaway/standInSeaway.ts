import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { CATALOG_REGIONS } from "@bascule/domain/catalog/regions";
import type { MaintenanceWindow } from "@bascule/domain/schemas/bridge";
import type { Clock } from "@bascule/domain/time/instants";

import {
  MAINTENANCE_PAGE,
  renderRegionPage,
  type StandInBridge,
} from "./seawayPages";

const BASE_PATH = "/bridgestatus/";

export type SeawayFault = "hang" | "error" | "truncated" | "maintenance_page";

export type StandInSeaway = {
  /** The value of `SEAWAY_BASE_URL`. */
  url: string;
  /** An omitted `nextArrivalAtMs` removes the announced arrival. */
  setBridge(
    bridgeId: string,
    status: { statusText: string; nextArrivalAtMs?: number | null },
  ): void;
  setMaintenance(bridgeId: string, windows: MaintenanceWindow[]): void;
  /** `regionId` can be "all". A change resets the requests that hang. */
  setFault(regionId: string, fault: SeawayFault | null): void;
  getRequestCount(regionId: string): number;
  stop(): Promise<void>;
};

type RegionState = {
  id: string;
  path: string;
  fault: SeawayFault | null;
  requestCount: number;
  hangingResponses: ServerResponse[];
};

function getBody(page: string, fault: SeawayFault | null): string {
  if (fault === "maintenance_page") return MAINTENANCE_PAGE;
  if (fault !== "truncated") return page;
  // The most misleading cut: between "Available" and a qualifier.
  return /^[^]*?available/i.exec(page)?.[0] ?? "";
}

/** Serves the five status pages on loopback. Every bridge starts "Available". */
export async function startStandInSeaway(options: {
  clock: Clock;
  port?: number;
}): Promise<StandInSeaway> {
  const bridges: StandInBridge[] = CATALOG_BRIDGES.map((catalogBridge) => ({
    catalogBridge,
    statusText: "Available",
    nextArrivalAtMs: null,
    maintenanceWindows: [],
  }));
  const regions: RegionState[] = CATALOG_REGIONS.map((region) => ({
    id: region.id,
    path: BASE_PATH + region.upstreamPath,
    fault: null,
    requestCount: 0,
    hangingResponses: [],
  }));

  function getBridge(bridgeId: string): StandInBridge {
    const bridge = bridges.find((item) => item.catalogBridge.id === bridgeId);
    if (!bridge) throw new Error(`Unknown bridgeId "${bridgeId}"`);
    return bridge;
  }

  function getRegion(regionId: string): RegionState {
    const region = regions.find(({ id }) => id === regionId);
    if (!region) throw new Error(`Unknown regionId "${regionId}"`);
    return region;
  }

  function servePage(region: RegionState, response: ServerResponse): void {
    region.requestCount += 1;
    if (region.fault === "hang") {
      region.hangingResponses.push(response);
      return;
    }
    const page = renderRegionPage(
      region.id,
      bridges.filter((bridge) => bridge.catalogBridge.regionId === region.id),
    );
    response.writeHead(region.fault === "error" ? 500 : 200, {
      "Content-Type": "text/html; charset=utf-8",
      Date: new Date(options.clock()).toUTCString(),
    });
    response.end(getBody(page, region.fault));
  }

  const server = createServer((request, response) => {
    const region = regions.find(({ path }) => path === request.url);
    if (region) servePage(region, response);
    else response.writeHead(404).end();
  });
  await once(server.listen(options.port ?? 0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${BASE_PATH}`,
    setBridge(bridgeId, { statusText, nextArrivalAtMs = null }) {
      Object.assign(getBridge(bridgeId), { statusText, nextArrivalAtMs });
    },
    setMaintenance(bridgeId, windows) {
      getBridge(bridgeId).maintenanceWindows = windows;
    },
    setFault(regionId, fault) {
      const targets = regionId === "all" ? regions : [getRegion(regionId)];
      for (const region of targets) {
        region.fault = fault;
        region.hangingResponses.splice(0).forEach((item) => item.destroy());
      }
    },
    getRequestCount: (regionId) => getRegion(regionId).requestCount,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
