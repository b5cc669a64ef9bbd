import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { BridgeReference } from "@bascule/domain/schemas/referenceData";
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactNode,
} from "react";

import { createFeedConnector } from "./feed/feedConnection";
import { loadFeedStore } from "./feed/feedStore";
import { runFeed } from "./feed/runFeed";
import { useInstall } from "./InstallContext";
import { useServices } from "./ServicesContext";
import { createStoreContext } from "./storeContext";

const feedContext = createStoreContext("feed", loadFeedStore);
const RefreshFeedContext = createContext(async () => {});

export const { useStoreSelector: useFeed, useStoreApi: useFeedStore } =
  feedContext;

function FeedRunner({ children }: { children: ReactNode }) {
  const services = useServices();
  const store = useFeedStore();
  const installId = useInstall((state) => state.installId);
  const connector = useMemo(
    () => createFeedConnector(store, services, installId),
    [store, services, installId],
  );
  useEffect(
    () => runFeed(store, connector, services),
    [store, connector, services],
  );
  return (
    <RefreshFeedContext value={connector.openConnection}>
      {children}
    </RefreshFeedContext>
  );
}

export function FeedProvider({ children }: { children: ReactNode }) {
  return (
    <feedContext.StoreProvider>
      <FeedRunner>{children}</FeedRunner>
    </feedContext.StoreProvider>
  );
}

/** The server's time. One timer advances it for every countdown. */
export function useNowMs(): number {
  return useFeed((state) => state.nowMs);
}

export function useBridge(bridgeId: string): Bridge | undefined {
  return useFeed((state) => state.bridgesById[bridgeId]);
}

export function useBridgeReference(
  bridgeId: string,
): BridgeReference | undefined {
  return useFeed((state) =>
    state.referenceData.bridges.find(({ id }) => id === bridgeId),
  );
}

export function useIsRailOnly(bridgeId: string | undefined): boolean {
  return useFeed(({ referenceData }) =>
    referenceData.bridges.some(
      ({ id, traffic }) => id === bridgeId && traffic === "rail_only",
    ),
  );
}

/** False until the cache or the server has supplied a status. */
export function useHasBridges(): boolean {
  return useFeed((state) => Object.keys(state.bridgesById).length > 0);
}

/** Returns the function that reconnects and requests a new snapshot. */
export function useRefreshFeed(): () => Promise<void> {
  return useContext(RefreshFeedContext);
}
