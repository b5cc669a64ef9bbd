import { z } from "zod";

import { getBridgeDisplay } from "../display/bridgeDisplay";
import { getStatusQualifier } from "../display/bridgeText";
import { getStaleTimeMs } from "../display/freshness";
import { PALETTES, STATUS_SYMBOL_NAMES } from "../display/palette";
import { ACTIVITY_MESSAGES } from "../messages/activityMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import { bridgeStatusSchema } from "../schemas/bridge";
import { localeSchema } from "../schemas/common";
import { MINUTE_MS } from "../time/durations";
import {
  activityTimingSchema,
  buildActivityTiming,
  hasJustReopened,
  type TimingInput,
} from "./activityTiming";

/** The `name` in ActivityKit's content state, which selects the layout. */
export const ACTIVITY_NAME = "ClosureActivity";

/** A smaller change of an estimate is not pushed. */
const MIN_TIME_CHANGE_MS = MINUTE_MS;

/** The Dynamic Island is always black, so every form uses the dark palette. */
const PALETTE = PALETTES.dark;

const activityViewSchema = z.object({
  status: bridgeStatusSchema,
  /** "Closed", or "Closed · overdue". */
  statusLabel: z.string(),
  spokenStatus: z.string(),
  symbolName: z.enum(STATUS_SYMBOL_NAMES),
  color: z.string(),
  vessel: z.object({ name: z.string(), spokenName: z.string() }).nullable(),
  ...activityTimingSchema.shape,
});
export type ActivityView = z.infer<typeof activityViewSchema>;

/** The complete input of a layout, which can import neither text nor colours. */
export const activityContentSchema = z.object({
  bridgeId: z.string(),
  bridgeName: z.string(),
  locale: localeSchema,
  updatedAtMs: z.number(),
  /** After this time the device shows `stale` instead of `current`. */
  staleAtMs: z.number(),
  current: activityViewSchema,
  stale: activityViewSchema,
  theme: z.object({
    background: z.string(),
    textPrimary: z.string(),
    textSecondary: z.string(),
  }),
});
export type ActivityContent = z.infer<typeof activityContentSchema>;

export type ActivityInput = TimingInput & { vesselName: string | null };

function buildActivityView(input: ActivityInput): ActivityView {
  const { bridge, vesselName, locale, nowMs } = input;
  const display = getBridgeDisplay(bridge, nowMs);
  const { status } = display;
  const labels = [
    STATUS_MESSAGES[locale].status[status],
    getStatusQualifier(display, locale),
  ].filter(Boolean);
  const involvesVessel =
    status === "open" ? hasJustReopened(input) : status !== "unknown";
  return {
    status,
    statusLabel: labels.join(" · "),
    spokenStatus: [bridge.names[locale], ...labels].join(", "),
    symbolName: STATUS_SYMBOL_NAMES[status],
    color: PALETTE.status[status].text,
    vessel:
      involvesVessel && vesselName
        ? {
            name: vesselName,
            spokenName: ACTIVITY_MESSAGES[locale].spokenVessel(vesselName),
          }
        : null,
    ...buildActivityTiming(display, input),
  };
}

/** The content of an activity, for the app and for the server's pushes. */
export function buildActivityContent(input: ActivityInput): ActivityContent {
  const { bridge, locale } = input;
  const staleAtMs = getStaleTimeMs(bridge);
  const { background, textPrimary, textSecondary } = PALETTE;
  return {
    bridgeId: bridge.id,
    bridgeName: bridge.names[locale],
    locale,
    updatedAtMs: Date.parse(bridge.updatedAt),
    staleAtMs,
    current: buildActivityView(input),
    stale: buildActivityView({ ...input, nowMs: staleAtMs + 1 }),
    theme: { background, textPrimary, textSecondary },
  };
}

export type ActivityChange = "status" | "content" | "none";

function getWording({ locale, current }: ActivityContent): string {
  const { statusLabel, caption, headline, footnote, vessel } = current;
  const headlineText = "text" in headline ? headline.text : headline.kind;
  return JSON.stringify([
    locale,
    statusLabel,
    caption,
    headlineText,
    footnote?.template,
    vessel?.name,
  ]);
}

function listDisplayedTimesMs({ headline, footnote }: ActivityView): number[] {
  const headlineTimesMs = "timeMs" in headline ? [headline.timeMs] : [];
  return [...headlineTimesMs, ...(footnote?.timesMs ?? [])];
}

/**
 * Classifies the difference between `previous`, the content that the device
 * last received, and `next`. A later stale time alone is not a change.
 */
export function compareActivityContent(
  previous: ActivityContent,
  next: ActivityContent,
): ActivityChange {
  if (previous.current.status !== next.current.status) return "status";
  if (getWording(previous) !== getWording(next)) return "content";
  const previousTimesMs = listDisplayedTimesMs(previous.current);
  const hasTimeChanged = listDisplayedTimesMs(next.current).some(
    (timeMs, index) =>
      Math.abs(timeMs - (previousTimesMs[index] ?? 0)) >= MIN_TIME_CHANGE_MS,
  );
  return hasTimeChanged ? "content" : "none";
}
