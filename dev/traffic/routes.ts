import type { Vessel } from "@bascule/domain/schemas/vessel";

export type Ship = Pick<Vessel, "mmsi" | "name" | "type">;

/** A stop at the centre of a lock. Offsets and durations are approximate. */
export type LockStop = { offsetMeters: number; durationMinutes: number };

/** Moves one transit, so that `bridgeId` closes at a chosen time. */
export type Alignment = {
  transitIndex: number;
  bridgeId: string;
  /** The start of the lift, relative to the simulation's origin. */
  minuteOffset: number;
};

export type Route = {
  channelId: string;
  minOffsetMeters: number;
  maxOffsetMeters: number;
  cruiseSpeedKn: number;
  locks: LockStop[];
  /** Invented ships, which take turns. */
  ships: Ship[];
  /** The first alignment also sets the times of the unaligned transits. */
  alignments: [Alignment, ...Alignment[]];
};

export const ROUTES: Route[] = [
  {
    channelId: "welland",
    minOffsetMeters: -2500,
    maxOffsetMeters: 44_500,
    cruiseSpeedKn: 6.5,
    locks: [
      { offsetMeters: 3090, durationMinutes: 18 },
      { offsetMeters: 6250, durationMinutes: 18 },
      { offsetMeters: 10_330, durationMinutes: 18 },
      { offsetMeters: 12_400, durationMinutes: 70 },
      { offsetMeters: 13_750, durationMinutes: 18 },
      { offsetMeters: 39_260, durationMinutes: 6 },
    ],
    ships: [
      { mmsi: "316000101", name: "Northern Lark", type: "cargo" },
      { mmsi: "316000102", name: "Cedar Meridian", type: "tanker" },
      { mmsi: "316000103", name: "Granite Heron", type: "cargo" },
      { mmsi: "316000104", name: "Prairie Lantern", type: "cargo" },
      { mmsi: "316000105", name: "Aurora Quill", type: "passenger" },
      { mmsi: "316000106", name: "Juniper Strait", type: "cargo" },
      { mmsi: "316000107", name: "Copper Tern", type: "cargo" },
    ],
    alignments: [
      { transitIndex: 0, bridgeId: "carlton-st", minuteOffset: -6 },
      { transitIndex: -1, bridgeId: "highway-20", minuteOffset: 7 },
    ],
  },
  {
    channelId: "south-shore",
    minOffsetMeters: -1500,
    maxOffsetMeters: 32_000,
    cruiseSpeedKn: 6.5,
    locks: [
      { offsetMeters: 3845, durationMinutes: 24 },
      { offsetMeters: 17_350, durationMinutes: 22 },
    ],
    ships: [
      { mmsi: "316000201", name: "Belle Outarde", type: "cargo" },
      { mmsi: "316000202", name: "Harfang Bleu", type: "tanker" },
      { mmsi: "316000203", name: "Saffron Fjord", type: "cargo" },
      { mmsi: "316000204", name: "Cap Tamarack", type: "cargo" },
      { mmsi: "316000205", name: "Marigold Sound", type: "tanker" },
    ],
    alignments: [
      { transitIndex: 0, bridgeId: "victoria-upstream", minuteOffset: -12 },
    ],
  },
  {
    channelId: "beauharnois",
    minOffsetMeters: -2500,
    maxOffsetMeters: 28_000,
    cruiseSpeedKn: 8.5,
    locks: [
      { offsetMeters: 900, durationMinutes: 20 },
      { offsetMeters: 2600, durationMinutes: 20 },
    ],
    ships: [
      { mmsi: "316000301", name: "Indigo Plover", type: "cargo" },
      { mmsi: "316000302", name: "Anse Aux Merles", type: "cargo" },
      { mmsi: "316000303", name: "Birch Sentinel", type: "tanker" },
      { mmsi: "316000304", name: "Amber Kestrel", type: "cargo" },
      { mmsi: "316000305", name: "Rive Lointaine", type: "passenger" },
    ],
    alignments: [{ transitIndex: 0, bridgeId: "larocque", minuteOffset: 18 }],
  },
];

export type TypicalLift = {
  closureMinutes: number;
  /** How long the page says "Raising Soon" before the road closes. */
  warningMinutes: number;
};

/** A third party's published averages. Production code never uses them. */
export const TYPICAL_LIFTS: Record<string, TypicalLift> = {
  "lakeshore-rd": { closureMinutes: 15, warningMinutes: 16 },
  "carlton-st": { closureMinutes: 13, warningMinutes: 15 },
  "queenston-st": { closureMinutes: 13, warningMinutes: 18 },
  "glendale-ave": { closureMinutes: 13, warningMinutes: 21 },
  "highway-20": { closureMinutes: 12, warningMinutes: 12 },
  "main-st": { closureMinutes: 17, warningMinutes: 1 },
  "mellanby-ave": { closureMinutes: 15, warningMinutes: 1 },
  "clarence-st": { closureMinutes: 16, warningMinutes: 0 },
  "victoria-downstream": { closureMinutes: 34, warningMinutes: 29 },
  "victoria-upstream": { closureMinutes: 34, warningMinutes: 29 },
  "sainte-catherine": { closureMinutes: 27, warningMinutes: 28 },
  "cp-railway-7a": { closureMinutes: 38, warningMinutes: 26 },
  "cp-railway-7b": { closureMinutes: 38, warningMinutes: 26 },
  "st-louis-de-gonzague": { closureMinutes: 16, warningMinutes: 9 },
  larocque: { closureMinutes: 15, warningMinutes: 10 },
};
