import { Path } from "react-native-svg";

import { useIllustrationColors } from "./illustrationColors";
import { SceneLayer } from "./SceneLayer";

/** The sky, the far shore in `shoreColor`, and the water behind the bridge. */
export function Backdrop({ shoreColor }: { shoreColor: string }) {
  const { cloud, farWater } = useIllustrationColors();
  return (
    <SceneLayer>
      <Path
        d="M30 60a6 6 0 0 1 1-12 11 11 0 0 1 21-3 8 8 0 0 1 11 5 5 5 0 0 1 0 10zM322 46a5 5 0 0 1 1-10 9 9 0 0 1 17-3 7 7 0 0 1 10 5 4 4 0 0 1 0 8z"
        fill={cloud}
      />
      <Path
        d="M0 80c26-10 52-8 80 4s56 26 96 38h48c40-14 62-34 96-42s56-4 80 4v42H0z"
        fill={shoreColor}
        opacity={0.07}
      />
      <Path
        d="M0 92a10 10 0 0 1 16-4 13 13 0 0 1 24 2 9 9 0 0 1 14 6c30 2 70 18 104 28H0zM400 90a11 11 0 0 0-18-2 12 12 0 0 0-22 4 8 8 0 0 0-12 6c-34 2-72 16-106 26h158z"
        fill={shoreColor}
        opacity={0.09}
      />
      <Path d="M0 122h400v28H0z" fill={farWater} />
    </SceneLayer>
  );
}

/** The water in front of the piers and the hull. */
export function NearWater() {
  const { nearWater, foam } = useIllustrationColors();
  return (
    <SceneLayer>
      <Path
        d={`M0 135q12.5-4 25 0${"t25 0".repeat(15)}v15H0z`}
        fill={nearWater}
      />
      <Path
        d="M34 143h16m6 0h5M108 144h20M176 143h12m7 0h26M272 144h20M338 142h6m6 0h15"
        stroke={foam}
        strokeWidth={1.5}
        opacity={0.55}
      />
    </SceneLayer>
  );
}
