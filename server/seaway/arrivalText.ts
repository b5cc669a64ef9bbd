import { MAX_ARRIVAL_DELAY_MS } from "@bascule/domain/status/closingWarning";

import { CLOCK_TIME_PATTERN, resolveNearestTime } from "./wallClock";

const ARRIVAL = new RegExp(
  `(?:next arrival|commercial vessel|pleasure craft) ?: ?(${CLOCK_TIME_PATTERN})`,
  "gi",
);
const NO_ARRIVAL = /^(next arrival ?:[ -]*|no anticipated bridge lifts\.?)$/i;

export function isArrivalText(text: string): boolean {
  return text.search(ARRIVAL) >= 0 || NO_ARRIVAL.test(text);
}

/** The earliest arrival in `texts` that can still cause a lift. */
export function findNextArrivalMs(
  texts: readonly string[],
  nowMs: number,
): number | null {
  const arrivalsMs = texts
    .flatMap((text) => [...text.matchAll(ARRIVAL)])
    .map(([, clockTime = ""]) => resolveNearestTime(clockTime, nowMs))
    .filter((arrivalMs) => nowMs - arrivalMs <= MAX_ARRIVAL_DELAY_MS);
  return arrivalsMs.length > 0 ? Math.min(...arrivalsMs) : null;
}
