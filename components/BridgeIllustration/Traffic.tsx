import { Circle, G, Path, Rect } from "react-native-svg";

import { useIllustrationColors } from "./illustrationColors";
import type { TrafficState } from "./scenePose";
import { BothBanks, SceneLayer } from "./SceneLayer";

export type TrafficProps = { state: TrafficState; isRailOnly: boolean };

/** The x of each car's centre. A negative value faces left. */
const CAR_POSITIONS: Record<TrafficState, number[]> = {
  crossing: [28, 70, 200, -338],
  leaving: [-44, 352],
  waiting: [70, 36, -330, -364],
  roadwork: [],
  none: [],
};

/** The x of the locomotive's front. */
const TRAIN_POSITIONS: Record<TrafficState, number | null> = {
  crossing: 226,
  leaving: 80,
  waiting: 80,
  roadwork: null,
  none: null,
};

const WAGON_OFFSETS = [-74, -112, -150, -188];
const CONE_POSITIONS = [38, 58, 78];

function Car({ position, index }: { position: number; index: number }) {
  const { carBodies, carWindow, steel } = useIllustrationColors();
  return (
    <G
      transform={`translate(${Math.abs(position)} 104) scale(${Math.sign(position)} 1)`}
    >
      <Path
        d="M-13-2.5v-4q0-1.5 2-2l3.5-4q.7-.8 2-.8h7q1.3 0 2.2.8l4 3.7 3.5.8q1.8.5 1.8 2v3.5z"
        fill={carBodies[index % carBodies.length]}
      />
      <Path d="M-8.5-8.5l2.5-3h3.5v3zM-1-11.5h3l3.3 3H-1z" fill={carWindow} />
      <Circle cx={-7} cy={-2.6} r={2.6} fill={steel} />
      <Circle cx={7} cy={-2.6} r={2.6} fill={steel} />
    </G>
  );
}

function Train({ position }: { position: number }) {
  const { carBodies, carWindow, steel, hull } = useIllustrationColors();
  return (
    <G transform={`translate(${position} 104)`}>
      <Path d="M-37-3v-10h20v-3h10l2 6h3q2 0 2 2v5z" fill={hull} />
      <Path d="M-14-14h5.5l1.3 4H-14z" fill={carWindow} />
      {WAGON_OFFSETS.map((offset, index) => (
        <Rect
          key={offset}
          x={offset}
          y={-14}
          width={35}
          height={11}
          rx={1.5}
          fill={carBodies[(index + 1) % carBodies.length]}
        />
      ))}
      {[-37, ...WAGON_OFFSETS].map((offset) => (
        <Path
          key={offset}
          d={`M${offset + 5}-2h.1m4.5 0h.1m16 0h.1m4.5 0h.1`}
          stroke={steel}
          strokeWidth={4}
        />
      ))}
    </G>
  );
}

function Cones() {
  const { safetyOrange, cabin } = useIllustrationColors();
  return (
    <BothBanks>
      {CONE_POSITIONS.map((position) => (
        <G key={position} transform={`translate(${position} 104)`}>
          <Path d="M-6.5 0v-2h2l3.5-12h2l3.5 12h2v2z" fill={safetyOrange} />
          <Path d="M-3.3-6l.9-3h4.8l.9 3z" fill={cabin} />
        </G>
      ))}
    </BothBanks>
  );
}

export function Traffic({ state, isRailOnly }: TrafficProps) {
  const trainPosition = TRAIN_POSITIONS[state];
  return (
    <SceneLayer>
      {state === "roadwork" && <Cones />}
      {isRailOnly
        ? trainPosition !== null && <Train position={trainPosition} />
        : CAR_POSITIONS[state].map((position, index) => (
            <Car key={position} position={position} index={index} />
          ))}
    </SceneLayer>
  );
}
