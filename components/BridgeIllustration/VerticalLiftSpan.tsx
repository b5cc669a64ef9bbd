import { useAnimatedStyle } from "react-native-reanimated";
import { Circle, Path, Rect } from "react-native-svg";

import type { SpanProps } from "./BasculeSpan";
import { useIllustrationColors } from "./illustrationColors";
import { BothBanks, SceneLayer } from "./SceneLayer";

/** As a percentage of the scene's height. */
const TRAVEL_PERCENT = 40;

/** One span that rises between two towers as their counterweights descend. */
export function VerticalLiftSpan({ liftFraction }: SpanProps) {
  const { steel, concrete, concreteShade } = useIllustrationColors();
  const spanStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${-TRAVEL_PERCENT * liftFraction.get()}%` }],
  }));
  const counterweightStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${TRAVEL_PERCENT * liftFraction.get()}%` }],
  }));
  return (
    <>
      <SceneLayer style={counterweightStyle}>
        <BothBanks>
          <Rect x={119} y={27} width={14} height={14} fill={concreteShade} />
        </BothBanks>
      </SceneLayer>
      <SceneLayer>
        <BothBanks>
          <Path
            d="M113 105l6-81h15v81"
            fill="none"
            stroke={steel}
            strokeWidth={2.6}
          />
          <Path
            d="M119 24l15 16h-16l16 16h-17l17 16h-18l18 16h-20M134 24l-16 16m16 0l-17 16m17 0l-18 16m18 0l-20 16"
            fill="none"
            stroke={steel}
            strokeWidth={1.1}
          />
          <Circle cx={127} cy={18} r={7} fill={steel} />
          <Circle cx={127} cy={18} r={2.4} fill={concrete} />
          <Rect x={115} y={22} width={23} height={4} rx={1} fill={steel} />
          <Rect x={128} y={104} width={7} height={4.5} fill={steel} />
        </BothBanks>
      </SceneLayer>
      <SceneLayer style={spanStyle}>
        <BothBanks>
          <Path
            d="M137 105l10-15 26-4.5h27"
            fill="none"
            stroke={steel}
            strokeWidth={2.6}
          />
          <Path
            d="M147 90l13 15 13-19.5 13.5 19.5L200 85.5"
            fill="none"
            stroke={steel}
            strokeWidth={1.5}
          />
        </BothBanks>
        <Rect x={135} y={104} width={130} height={4.5} fill={steel} />
        <Path d="M190 85v-6l10-3 10 3v6z" fill={steel} />
      </SceneLayer>
    </>
  );
}
