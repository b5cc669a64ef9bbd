import type {
  BridgeStatus,
  ClosurePhase,
  ClosureReason,
} from "@bascule/domain/schemas/bridge";

export type TrafficState =
  "crossing" | "leaving" | "waiting" | "roadwork" | "none";

export type ScenePose = {
  liftFraction: number;
  shipProximity: number;
  traffic: TrafficState;
};

const CLOSURE_POSES: Record<ClosurePhase, ScenePose> = {
  raising: { liftFraction: 0.6, shipProximity: 0.62, traffic: "waiting" },
  raised: { liftFraction: 1, shipProximity: 1, traffic: "waiting" },
  lowering: { liftFraction: 0.35, shipProximity: 0, traffic: "waiting" },
};

export function getScenePose(
  status: BridgeStatus,
  closurePhase: ClosurePhase | null,
  closureReason: ClosureReason | null,
): ScenePose {
  switch (status) {
    case "open":
      return { liftFraction: 0, shipProximity: 0, traffic: "crossing" };
    case "closing_soon":
      return { liftFraction: 0, shipProximity: 0.62, traffic: "leaving" };
    case "unknown":
      return { liftFraction: 0, shipProximity: 0, traffic: "none" };
    case "closed":
      return closureReason === "maintenance"
        ? { liftFraction: 0, shipProximity: 0, traffic: "roadwork" }
        : CLOSURE_POSES[closurePhase ?? "raised"];
  }
}
