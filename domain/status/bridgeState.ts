import type { CatalogBridge } from "../catalog/bridges";
import { STATUS_MAX_AGE_MS } from "../display/freshness";
import type { Bridge, BridgeStatus, KnownStatus } from "../schemas/bridge";
import type { ClosureRecord } from "../schemas/closure";
import { formatInstant, formatOptionalInstant } from "../time/instants";
import {
  continueClosure,
  endClosure,
  startClosure,
  type ActiveClosure,
} from "./activeClosure";
import { getClosingWarning } from "./closingWarning";
import {
  buildClosureFields,
  EMPTY_CLOSURE_FIELDS,
  getUsualMinutes,
} from "./closureFields";
import { selectRemainingWindows } from "./maintenance";
import type { PageReading, StatusContext } from "./observations";

/** Everything that the status rules need after a restart. JSON-serialisable. */
export type BridgeState = {
  bridge: Bridge;
  /** Null until the first successful read. */
  lastRead: { reading: PageReading; readAtMs: number } | null;
  /** The last status other than `unknown`. Closures and alerts follow it. */
  lastKnown: { status: KnownStatus; readAtMs: number } | null;
  closure: ActiveClosure | null;
  reopenedAtMs: number | null;
};

export type StatusTransition = { from: KnownStatus; to: KnownStatus };

export type StatusUpdate = {
  state: BridgeState;
  /** A change of the last known status. Null on the first read. */
  transition: StatusTransition | null;
  endedClosure: ClosureRecord | null;
};

type PageRead = NonNullable<BridgeState["lastRead"]>;

/** The result of the rule for one page status. */
type Evaluation = Pick<BridgeState, "closure" | "reopenedAtMs"> & {
  status: BridgeStatus;
  fields: Partial<Bridge>;
  endedClosure: ClosureRecord | null;
};

/** The state of a bridge that has never been read: unknown since `nowMs`. */
export function createInitialState(
  { id, regionId, names, lat, lng }: CatalogBridge,
  nowMs: number,
): BridgeState {
  return {
    bridge: {
      id,
      regionId,
      names,
      lat,
      lng,
      status: "unknown",
      statusChangedAt: formatInstant(nowMs),
      updatedAt: formatInstant(nowMs),
      ...EMPTY_CLOSURE_FIELDS,
      usualMinutes: null,
      closingEtaAt: null,
      nextLiftAt: null,
      maintenanceWindows: [],
    },
    lastRead: null,
    lastKnown: null,
    closure: null,
    reopenedAtMs: null,
  };
}

function getGapMs({ lastKnown }: BridgeState, readAtMs: number): number {
  return lastKnown === null ? Infinity : readAtMs - lastKnown.readAtMs;
}

function evaluateUnknown({ closure, reopenedAtMs }: BridgeState): Evaluation {
  return {
    status: "unknown",
    fields: {},
    closure,
    reopenedAtMs,
    endedClosure: null,
  };
}

function evaluateClosed(
  state: BridgeState,
  { reading, readAtMs }: PageRead,
  context: StatusContext,
): Evaluation {
  const observation = {
    reading,
    causeVesselMmsi: context.vessels.causeVesselMmsi,
    gapMs: getGapMs(state, readAtMs),
    nowMs: readAtMs,
  };
  const closure =
    state.closure === null
      ? startClosure(state.bridge.id, observation)
      : continueClosure(state.closure, observation);
  return {
    status: "closed",
    fields: buildClosureFields(closure, reading.closurePhase, context),
    closure,
    reopenedAtMs: state.reopenedAtMs,
    endedClosure: null,
  };
}

function evaluateAvailable(
  state: BridgeState,
  { reading, readAtMs }: PageRead,
  { vessels, nowMs }: StatusContext,
): Evaluation {
  const endedClosure =
    state.closure &&
    endClosure(state.closure, getGapMs(state, readAtMs), readAtMs);
  const reopenedAtMs = endedClosure === null ? state.reopenedAtMs : readAtMs;
  const warning = getClosingWarning({
    reading,
    vessels,
    isWarningInForce: state.lastKnown?.status === "closing_soon",
    reopenedAtMs,
    nowMs,
  });
  return {
    status: warning === null ? "open" : "closing_soon",
    fields: {
      closingEtaAt: formatOptionalInstant(warning?.closingAtMs ?? null),
      causeVesselMmsi: warning?.vesselMmsi ?? null,
    },
    closure: null,
    reopenedAtMs,
    endedClosure,
  };
}

function evaluateRead(
  state: BridgeState,
  read: PageRead,
  context: StatusContext,
): Evaluation {
  switch (read.reading.status) {
    case "unknown":
      return evaluateUnknown(state);
    case "closed":
      return evaluateClosed(state, read, context);
    case "open":
    case "closing_soon":
      return evaluateAvailable(state, read, context);
  }
}

function advanceState(
  state: BridgeState,
  read: PageRead,
  context: StatusContext,
): StatusUpdate {
  const { status, fields, closure, reopenedAtMs, endedClosure } = evaluateRead(
    state,
    read,
    context,
  );
  const { reading, readAtMs } = read;
  const bridge: Bridge = {
    ...state.bridge,
    status,
    statusChangedAt:
      status === state.bridge.status
        ? state.bridge.statusChangedAt
        : formatInstant(context.nowMs),
    updatedAt: formatInstant(readAtMs),
    usualMinutes: getUsualMinutes(context.quartiles),
    nextLiftAt: formatOptionalInstant(reading.nextLiftAtMs),
    maintenanceWindows: selectRemainingWindows(
      reading.maintenanceWindows,
      context.nowMs,
    ),
    closingEtaAt: null,
    ...EMPTY_CLOSURE_FIELDS,
    ...fields,
  };
  const lastKnown =
    status === "unknown" ? state.lastKnown : { status, readAtMs };
  const from = state.lastKnown?.status;
  const to = lastKnown?.status;
  return {
    state: { bridge, lastRead: read, lastKnown, closure, reopenedAtMs },
    transition: from && to && from !== to ? { from, to } : null,
    endedClosure,
  };
}

/** Applies a `reading` that was made at `context.nowMs`. */
export function applyPageReading(
  state: BridgeState,
  reading: PageReading,
  context: StatusContext,
): StatusUpdate {
  return advanceState(state, { reading, readAtMs: context.nowMs }, context);
}

/**
 * Applies the last reading again, after the time, the vessels or the history
 * changed. `updatedAt` does not move, and a stale bridge does not change.
 */
export function refreshBridgeState(
  state: BridgeState,
  context: StatusContext,
): StatusUpdate {
  const { lastRead } = state;
  const noUpdate = { state, transition: null, endedClosure: null };
  if (
    lastRead === null ||
    context.nowMs - lastRead.readAtMs > STATUS_MAX_AGE_MS
  )
    return noUpdate;
  const update = advanceState(state, lastRead, context);
  // The lift can have started since `lastRead`, so only a new reading ends a warning.
  return update.transition?.to === "open" ? noUpdate : update;
}
