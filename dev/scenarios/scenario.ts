import type { ClosureRecord } from "@bascule/domain/schemas/closure";

import type { StandInAisReceiver } from "../ais/standInAisReceiver";
import type { StandInSeaway } from "../seaway/standInSeaway";

export type ScenarioSources = {
  seaway: StandInSeaway;
  ais: StandInAisReceiver;
};

/** A script for the stand-in Seaway and AIS receiver. The server is the real one. */
export type Scenario = {
  description: string;
  /** The minutes before `originMs` that the server replays at high speed. */
  leadMinutes: number;
  buildHistory: (originMs: number) => ClosureRecord[];
  /** Returns the function that publishes the state at `nowMs`. */
  createScript: (
    sources: ScenarioSources,
    originMs: number,
  ) => (nowMs: number) => void;
};
