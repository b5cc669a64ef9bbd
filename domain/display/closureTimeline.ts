import type { Bridge } from "../schemas/bridge";
import { parseOptionalInstant } from "../time/instants";
import type { BridgeDisplay } from "./bridgeDisplay";

/** The bar extends this far past its last mark, so that no mark is at its end. */
const END_MARGIN_RATIO = 1.08;

/** Each fraction is a position on the bar, from 0 at `startedAtMs` to 1. */
export type ClosureTimeline = {
  startedAtMs: number;
  lowAtMs: number;
  highAtMs: number;
  nowFraction: number;
  lowFraction: number;
  highFraction: number;
  /** The headline's time; null once it has passed. */
  estimateFraction: number | null;
};

/** The closure in progress against its usual range. Null without a range. */
export function getClosureTimeline(
  bridge: Bridge,
  display: BridgeDisplay,
  nowMs: number,
): ClosureTimeline | null {
  if (display.status !== "closed") return null;
  const { estimate, sinceMs: startedAtMs } = display;
  const lowAtMs = parseOptionalInstant(bridge.predictionLow);
  const highAtMs = parseOptionalInstant(bridge.predictionHigh);
  if (startedAtMs === null || lowAtMs === null || highAtMs === null)
    return null;
  if (estimate.kind === "maintenance") return null;

  const estimateMs = estimate.kind === "expected" ? estimate.reopenAtMs : null;
  const lastMarkMs = Math.max(highAtMs, nowMs, estimateMs ?? nowMs);
  const lengthMs = Math.max(1, lastMarkMs - startedAtMs) * END_MARGIN_RATIO;
  const getFraction = (timeMs: number) =>
    Math.max(0, (timeMs - startedAtMs) / lengthMs);
  return {
    startedAtMs,
    lowAtMs,
    highAtMs,
    nowFraction: getFraction(nowMs),
    lowFraction: getFraction(lowAtMs),
    highFraction: getFraction(highAtMs),
    estimateFraction: estimateMs === null ? null : getFraction(estimateMs),
  };
}
