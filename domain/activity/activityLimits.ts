import { HOUR_MS, MINUTE_MS } from "../time/durations";

/** The number of activities that one device can run at once. */
export const MAX_ACTIVITY_COUNT = 3;

/** The time for which an activity stays after its bridge has opened. */
export const ACTIVITY_DISMISSAL_DELAY_MS = 2 * MINUTE_MS;

/** An activity ends this long after its start, whatever the status. */
export const MAX_ACTIVITY_DURATION_MS = 4 * HOUR_MS;
