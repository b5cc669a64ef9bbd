import { findCatalogBridge } from "@bascule/domain/catalog/bridges";

import { useFeed } from "@/context/FeedContext";

import { useLocale } from "./useMessages";

/** The feed's name of the bridge, or the catalog's until the feed has loaded. */
export function useBridgeName(bridgeId: string): string {
  const locale = useLocale();
  return useFeed(({ bridgesById }) => {
    const bridge = bridgesById[bridgeId] ?? findCatalogBridge(bridgeId);
    return bridge?.names[locale] ?? bridgeId;
  });
}
