import { selectNextArrivalMs } from "@bascule/domain/status/closingWarning";

import { CLOCK_TIME_PATTERN, resolveNearestTime } from "./wallClock";

const ARRIVAL = new RegExp(
  `(?:next arrival|commercial vessel|pleasure craft) ?: ?(${CLOCK_TIME_PATTERN})`,
  "gi",
);
const NO_ARRIVAL = /^(next arrival ?:[ -]*|no anticipated bridge lifts\.?)$/i;

export function isArrivalText(text: string): boolean {
  return text.search(ARRIVAL) >= 0 || NO_ARRIVAL.test(text);
}

export function findNextArrivalMs(
  texts: readonly string[],
  nowMs: number,
): number | null {
  const arrivalsMs = texts
    .flatMap((text) => [...text.matchAll(ARRIVAL)])
    .map(([, clockTime = ""]) => resolveNearestTime(clockTime, nowMs));
  return selectNextArrivalMs(arrivalsMs, nowMs);
}
