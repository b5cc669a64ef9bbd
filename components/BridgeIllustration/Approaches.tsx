import { Circle, Path, Rect } from "react-native-svg";

import { useIllustrationColors } from "./illustrationColors";
import { BothBanks, SceneLayer } from "./SceneLayer";

export type ApproachesProps = { signalColor: string };

/** The fixed spans, piers and traffic signals of both banks. */
export function Approaches({ signalColor }: ApproachesProps) {
  const { steel, concrete, concreteShade } = useIllustrationColors();
  return (
    <SceneLayer>
      <BothBanks>
        <Path
          d="M0 108h116v32h-5v-9a22 17 0 0 0-44 0v9h-9v-9a22 17 0 0 0-44 0v9H5v-9a22 17 0 0 0-5-11z"
          fill={concrete}
        />
        <Path d="M114 108h24l3 32h-30z" fill={concreteShade} />
        <Rect x={111} y={108} width={29} height={4} rx={1} fill={concrete} />
        <Rect x={0} y={104} width={130} height={4.5} fill={steel} />
        <Path d="M98 104V82" stroke={steel} strokeWidth={1.8} />
        <Circle cx={98} cy={77} r={11} fill={signalColor} opacity={0.2} />
        <Circle cx={98} cy={77} r={6} fill={steel} />
        <Circle cx={98} cy={77} r={4.6} fill={signalColor} />
      </BothBanks>
    </SceneLayer>
  );
}
