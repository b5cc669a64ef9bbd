import { PALETTES } from "@bascule/domain/display/palette";
import { GUIDE_MESSAGES } from "@bascule/domain/messages/guideMessages";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { BasculeMark } from "@/components/BasculeMark";
import { Icon, type IconName } from "@/components/Icon";
import { RADII } from "@/constants/theme";
import { useMessages } from "@/hooks/useMessages";

import {
  CELL_GAP,
  CELL_SIZE,
  DOUBLE_CELL_SIZE,
  PhoneFrame,
} from "./PhoneFrame";

/** Both panels are dark in either appearance. */
const PALETTE = PALETTES.dark;

const CONTROL_CENTER_ICONS: IconName[] = [
  "airplane",
  "wifi",
  "bluetooth",
  "moon",
  "flashlight",
];

function SystemControl({ icon }: { icon: IconName }) {
  return (
    <View style={styles.control}>
      <Icon name={icon} color={PALETTE.textSecondary} />
    </View>
  );
}

function SystemTile({ icon }: { icon: IconName }) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={PALETTE.textSecondary} />
      <View style={styles.tileLabel} />
    </View>
  );
}

function NearestControl({ symbol }: { symbol: ReactNode }) {
  const { controlLabel } = useMessages(GUIDE_MESSAGES);
  return (
    <View style={[styles.tile, styles.highlighted]}>
      {symbol}
      <AppText
        variant="caption"
        weight="bold"
        color={PALETTE.onAccent}
        style={styles.highlightedLabel}
      >
        {controlLabel}
      </AppText>
    </View>
  );
}

/** Resembles the SF Symbol `road.lanes`, which the real control shows. */
function RoadSymbol() {
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24">
      <Path
        d="M8 4 3 20M16 4l5 16M12 4v2.5m0 4v3m0 4V20"
        stroke={PALETTE.onAccent}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function ControlCenterDrawing() {
  return (
    <PhoneFrame platform="ios" screenColor={PALETTE.surface}>
      {CONTROL_CENTER_ICONS.map((icon) => (
        <SystemControl key={icon} icon={icon} />
      ))}
      <NearestControl symbol={<RoadSymbol />} />
      <SystemControl icon="camera" />
      <SystemTile icon="sunny" />
      <SystemTile icon="volume-medium" />
    </PhoneFrame>
  );
}

export function QuickSettingsDrawing() {
  return (
    <PhoneFrame platform="android" screenColor={PALETTE.surface}>
      <SystemTile icon="wifi" />
      <SystemTile icon="bluetooth" />
      <NearestControl
        symbol={<BasculeMark size={26} color={PALETTE.onAccent} />}
      />
      <SystemTile icon="flashlight" />
      <SystemTile icon="airplane" />
      <SystemTile icon="moon" />
    </PhoneFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.border,
  },
  tile: {
    width: DOUBLE_CELL_SIZE,
    height: CELL_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: CELL_GAP,
    paddingHorizontal: 15,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.border,
  },
  tileLabel: {
    flex: 1,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.textSecondary,
    opacity: 0.3,
  },
  highlighted: {
    gap: 4,
    paddingStart: 10,
    paddingEnd: 2,
    backgroundColor: PALETTE.accent,
  },
  highlightedLabel: { flex: 1, fontSize: 11, lineHeight: 13 },
});
