import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { STATUS_GLYPH_PATHS } from "@/constants/statusGlyphs";
import { useTheme } from "@/hooks/useTheme";

export type StatusSymbolProps = {
  status: BridgeStatus;
  /** Default: 32. */
  size?: number;
};

/** Decorative: the status word always stands beside it. */
export function StatusSymbol({ status, size = 32 }: StatusSymbolProps) {
  const { fill, onFill } = useTheme().status[status];
  return (
    <View aria-hidden testID={`status-symbol-${status}`}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Circle cx={16} cy={16} r={16} fill={fill} />
        <Path
          d={STATUS_GLYPH_PATHS[status]}
          fill="none"
          stroke={onFill}
          strokeWidth={status === "closed" ? 3.8 : 3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
