import type { CatalogBridge } from "@bascule/domain/catalog/bridges";

const BRIDGE_NUMBER_SUFFIX = /\(\s*bridge\s*\d+[a-z]?\s*\)\s*$/i;

/** Ignores case, accents, spacing, punctuation and a "(Bridge 3A)" suffix. */
function normalizeName(name: string): string {
  return name
    .replace(BRIDGE_NUMBER_SUFFIX, "")
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

export function isBridgeName(text: string, bridge: CatalogBridge): boolean {
  return normalizeName(text) === normalizeName(bridge.upstreamName);
}

export function endsWithBridgeName(
  text: string,
  bridge: CatalogBridge,
): boolean {
  return normalizeName(text).endsWith(normalizeName(bridge.upstreamName));
}
