import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

export type StatusSymbolProps = {
  status: BridgeStatus;
  /** Default: 32. */
  size?: number;
};

const GLYPH_PATHS: Record<BridgeStatus, string> = {
  open: "M9.5 16.6l4.4 4.4 8.6-9.6",
  closing_soon: "M15.5 8.5v8.2l5.2 3.1",
  closed: "M9 16h14",
  unknown: "M12 12.4a4 4 0 1 1 6.1 3.4c-1.3.8-2.1 1.4-2.1 2.9M16 23.5v.1",
};

/** Decorative: the status word always stands beside it. */
export function StatusSymbol({ status, size = 32 }: StatusSymbolProps) {
  const { fill, onFill } = useTheme().status[status];
  return (
    <View aria-hidden testID={`status-symbol-${status}`}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Circle cx={16} cy={16} r={16} fill={fill} />
        <Path
          d={GLYPH_PATHS[status]}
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
