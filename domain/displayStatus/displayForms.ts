import { REFERENCE_DATA } from "../catalog/referenceData";
import { rankOtherCrossings } from "../crossings/otherCrossings";
import { getBridgeDisplay } from "../display/bridgeDisplay";
import { getStaleTimeMs } from "../display/freshness";
import type { Bridge } from "../schemas/bridge";
import type { Locale } from "../schemas/common";
import { MAX_TRACKED_TIME_AGE_MS } from "../status/trackedEstimate";
import { parseOptionalInstant } from "../time/instants";
import { buildCarLines } from "./carText";
import type { DisplayBridge, DisplayForm } from "./displayStatusSchema";
import { buildWidgetText } from "./widgetText";

export type DisplayStatusInput = {
  bridges: readonly Bridge[];
  locale: Locale;
  nowMs: number;
};

/** The times at which the display rules can give another result, ascending. */
function listChangeTimes(bridge: Bridge): number[] {
  const addOffset = (instant: string | null, offsetMs: number) => {
    const timeMs = parseOptionalInstant(instant);
    return timeMs === null ? [] : [timeMs + offsetMs];
  };
  // A limit that is inclusive takes effect 1 ms after it.
  return [
    getStaleTimeMs(bridge) + 1,
    ...addOffset(bridge.nextLiftAt, 0),
    ...addOffset(bridge.closingEtaAt, 0),
    ...addOffset(bridge.predictedReopenAt, 0),
    ...addOffset(bridge.predictionHigh, 1),
    ...addOffset(bridge.trackedReopenAt, 0),
    ...addOffset(bridge.trackedReopenAt, MAX_TRACKED_TIME_AGE_MS + 1),
    ...bridge.maintenanceWindows.flatMap(({ endsAt }) => addOffset(endsAt, 0)),
  ].sort((first, second) => first - second);
}

function findOtherCrossingId(
  bridge: Bridge,
  bridges: readonly Bridge[],
  nowMs: number,
): string | null {
  const crossings = rankOtherCrossings({
    bridge,
    bridges,
    referenceData: REFERENCE_DATA,
    nextBridgeId: null,
    nowMs,
  });
  const passableCrossing = crossings.find(
    ({ status }) => status !== "closed" && status !== "unknown",
  );
  return passableCrossing?.id ?? null;
}

function buildForm(
  bridge: Bridge,
  { bridges, locale, nowMs }: DisplayStatusInput,
): DisplayForm {
  const display = getBridgeDisplay(bridge, nowMs);
  return {
    startsAtMs: nowMs,
    status: display.status,
    widget: buildWidgetText(bridge, nowMs, locale),
    car: {
      ...buildCarLines(display, locale),
      otherCrossingId:
        display.status === "closed"
          ? findOtherCrossingId(bridge, bridges, nowMs)
          : null,
    },
  };
}

function serializeContent({ status, widget, car }: DisplayForm): string {
  return JSON.stringify([status, widget, car]);
}

/** The form at `input.nowMs`, then one for each later change of content. */
export function buildDisplayForms(
  bridge: Bridge,
  input: DisplayStatusInput,
): DisplayBridge["forms"] {
  let lastForm = buildForm(bridge, input);
  const forms: DisplayBridge["forms"] = [lastForm];
  for (const timeMs of listChangeTimes(bridge)) {
    if (timeMs <= input.nowMs) continue;
    const form = buildForm(bridge, { ...input, nowMs: timeMs });
    if (serializeContent(form) === serializeContent(lastForm)) continue;
    forms.push(form);
    lastForm = form;
  }
  return forms;
}

export function selectForm(
  { forms }: DisplayBridge,
  nowMs: number,
): DisplayForm {
  return (
    forms.filter(({ startsAtMs }) => startsAtMs <= nowMs).at(-1) ?? forms[0]
  );
}
