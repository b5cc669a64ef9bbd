import { snapshotSchema, type Snapshot } from "@bascule/domain/schemas/feed";
import type { Bridge } from "@bascule/domain/schemas/bridge";

import type { Health } from "@/server/http/healthRoute";

import { waitUntil } from "./waitUntil";

/** Queries one running instance. */
export type ServerProbe = {
  url: string;
  getSnapshot(): Promise<Snapshot>;
  getHealth(): Promise<Health>;
  getBridge(bridgeId: string): Promise<Bridge>;
  /** Resolves when the served bridge has every field of `expected`. */
  waitForBridge(bridgeId: string, expected: Partial<Bridge>): Promise<Bridge>;
};

export function createServerProbe(url: string): ServerProbe {
  async function getSnapshot(): Promise<Snapshot> {
    return snapshotSchema.parse(await (await fetch(`${url}/snapshot`)).json());
  }

  async function getBridge(bridgeId: string): Promise<Bridge> {
    const { bridges } = await getSnapshot();
    const bridge = bridges.find(({ id }) => id === bridgeId);
    if (!bridge) throw new Error(`Unknown bridgeId "${bridgeId}"`);
    return bridge;
  }

  return {
    url,
    getSnapshot,
    getBridge,
    getHealth: async () =>
      (await (await fetch(`${url}/health`)).json()) as Health,
    waitForBridge: (bridgeId, expected) =>
      waitUntil(async () => {
        const bridge = await getBridge(bridgeId);
        const isMatch =
          JSON.stringify({ ...bridge, ...expected }) === JSON.stringify(bridge);
        return isMatch ? bridge : null;
      }),
  };
}
