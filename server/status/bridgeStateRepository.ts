import {
  CATALOG_BRIDGES,
  type CatalogBridge,
} from "@bascule/domain/catalog/bridges";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import {
  createInitialState,
  type BridgeState,
} from "@bascule/domain/status/bridgeState";
import type { Selectable } from "kysely";

import type { Database, Tables } from "../database/database";
import { BRIDGE_STATE_VERSION, bridgeStateSchema } from "./bridgeStateSchema";

type StateRow = Selectable<Tables["bridgeStates"]>;

function parseRow(row: StateRow | undefined): BridgeState | undefined {
  if (row?.version !== BRIDGE_STATE_VERSION) return undefined;
  return bridgeStateSchema.safeParse(row.state).data;
}

/** A release can correct a name or a position, so the catalog takes priority. */
function applyCatalogFields(
  state: BridgeState,
  { regionId, names, lat, lng }: CatalogBridge,
): BridgeState {
  return { ...state, bridge: { ...state.bridge, regionId, names, lat, lng } };
}

function loadRows(database: Database): Promise<StateRow[]> {
  return database.selectFrom("bridgeStates").selectAll().execute();
}

/**
 * The committed state of every bridge, in catalog order. A bridge without a
 * valid row is unknown since `initialTimeMs`.
 */
export async function loadBridgeStates(
  database: Database,
  initialTimeMs: number,
): Promise<BridgeState[]> {
  const rows = await loadRows(database);
  return CATALOG_BRIDGES.map((bridge) => {
    const state = parseRow(rows.find((row) => row.bridgeId === bridge.id));
    return state
      ? applyCatalogFields(state, bridge)
      : createInitialState(bridge, initialTimeMs);
  });
}

/** The committed `Bridge`, or null when it has no valid row. */
export async function loadBridge(
  database: Database,
  bridgeId: string,
): Promise<Bridge | null> {
  const row = await database
    .selectFrom("bridgeStates")
    .selectAll()
    .where("bridgeId", "=", bridgeId)
    .executeTakeFirst();
  return parseRow(row)?.bridge ?? null;
}

/** The ids of the bridges whose row is damaged or has another version. */
export async function findInvalidStateIds(
  database: Database,
): Promise<string[]> {
  const rows = await loadRows(database);
  return rows.filter((row) => !parseRow(row)).map((row) => row.bridgeId);
}

export async function saveBridgeStates(
  database: Database,
  states: readonly BridgeState[],
): Promise<void> {
  if (states.length === 0) return;
  await database
    .insertInto("bridgeStates")
    .values(
      states.map((state) => ({
        bridgeId: state.bridge.id,
        version: BRIDGE_STATE_VERSION,
        state: JSON.stringify(state),
      })),
    )
    .onConflict((conflict) =>
      conflict.column("bridgeId").doUpdateSet(({ ref }) => ({
        version: ref("excluded.version"),
        state: ref("excluded.state").$castTo<string>(),
      })),
    )
    .execute();
}
