import { z } from "zod";

import { bridgeSchema, regionSchema } from "./bridge";
import { closureRecordSchema } from "./closure";
import { instantSchema } from "./common";
import { referenceDataSchema } from "./referenceData";
import { vesselSchema } from "./vessel";

export const HEARTBEAT_INTERVAL_MS = 30_000;

export const snapshotSchema = z.object({
  regions: z.array(regionSchema),
  bridges: z.array(bridgeSchema),
  vessels: z.array(vesselSchema),
  /** The last five ended closures of each bridge, newest first. */
  recentClosures: z.array(closureRecordSchema),
  referenceData: referenceDataSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const helloMessageSchema = z.object({
  type: z.literal("hello"),
  installId: z.uuid(),
});
export type HelloMessage = z.infer<typeof helloMessageSchema>;

const heartbeatSchema = z.object({
  type: z.literal("heartbeat"),
  serverTime: instantSchema,
  /** The last successful read of each region that has been read. */
  regions: z.array(z.object({ id: z.string(), updatedAt: instantSchema })),
  /** False when no AIS source is configured or none is delivering. */
  hasVesselPositions: z.boolean(),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

export const feedEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("bridge.updated"), bridge: bridgeSchema }),
  z.object({ type: z.literal("vessel.moved"), vessel: vesselSchema }),
  z.object({ type: z.literal("closure.ended"), closure: closureRecordSchema }),
  heartbeatSchema,
]);
export type FeedEvent = z.infer<typeof feedEventSchema>;
