import { PALETTES } from "@bascule/domain/display/palette";
import type { DevicePlatform } from "@bascule/domain/schemas/install";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { DrawnStatus } from "./DrawnStatus";
import { DrawnWidget } from "./DrawnWidget";

const BEZEL_COLOR = PALETTES.light.textSecondary;

function DrawnMap() {
  const { accent, border, status, surface } = useTheme();
  return (
    <View style={[styles.map, { backgroundColor: surface }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 110 110"
        preserveAspectRatio="xMidYMid slice"
        fill="none"
      >
        <Path
          d="M48-5c2 40 16 60 16 120"
          stroke={accent}
          strokeOpacity={0.25}
          strokeWidth={14}
        />
        <Path
          d="M-5 30 115 18M-5 58l120-6M-5 86l120 4M24-5l6 120M90-5l4 120"
          stroke={border}
          strokeWidth={4}
        />
        <Circle cx={52} cy={24} r={6} fill={status.open.fill} />
        <Circle cx={59} cy={55} r={6} fill={status.closed.fill} />
        <Circle cx={63} cy={88} r={6} fill={status.closing_soon.fill} />
      </Svg>
    </View>
  );
}

function DrawnBridgeList() {
  return (
    <View style={styles.list}>
      <DrawnStatus bridgeId="carlton-st" status="closed" />
      <DrawnStatus bridgeId="lakeshore-rd" status="open" />
      <DrawnStatus bridgeId="queenston-st" status="closing_soon" />
    </View>
  );
}

/** Vents and two knobs, below the screen. */
function Dashboard() {
  return (
    <Svg
      width={260}
      height={56}
      fill="none"
      stroke={BEZEL_COLOR}
      strokeWidth={4}
      strokeLinecap="round"
      opacity={0.45}
    >
      <Path d="M62 20h60M62 29h60M62 38h60M138 20h60M138 29h60M138 38h60" />
      <Circle cx={30} cy={29} r={11} />
      <Circle cx={230} cy={29} r={11} />
    </Svg>
  );
}

export function CarDrawing({ platform }: { platform: DevicePlatform }) {
  const theme = useTheme();
  return (
    <>
      <View style={[styles.screen, { backgroundColor: theme.background }]}>
        {platform === "ios" ? <DrawnWidget /> : <DrawnBridgeList />}
        <DrawnMap />
      </View>
      <Dashboard />
    </>
  );
}

const styles = StyleSheet.create({
  screen: {
    width: 264,
    height: 142,
    flexDirection: "row",
    gap: 10,
    padding: 10,
    borderWidth: 6,
    borderRadius: RADII.sheet,
    borderColor: BEZEL_COLOR,
  },
  list: { justifyContent: "space-around" },
  map: { flex: 1, overflow: "hidden", borderRadius: RADII.card },
});
