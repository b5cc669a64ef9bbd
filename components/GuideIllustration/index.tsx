import type { GuideId } from "@bascule/domain/messages/guideMessages";
import type { DevicePlatform } from "@bascule/domain/schemas/install";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { FontScaleContext } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";

import { CarDrawing } from "./CarDrawing";
import { ControlCenterDrawing, QuickSettingsDrawing } from "./ControlDrawings";
import { WidgetDrawing } from "./WidgetDrawing";

export type GuideIllustrationProps = {
  guideId: GuideId;
  platform: DevicePlatform;
};

/** Decorative: the steps beside it say the same. Its text has a fixed size. */
export function GuideIllustration({
  guideId,
  platform,
}: GuideIllustrationProps) {
  const theme = useTheme();
  const drawing = {
    control:
      platform === "ios" ? <ControlCenterDrawing /> : <QuickSettingsDrawing />,
    widgets: <WidgetDrawing platform={platform} />,
    car: <CarDrawing platform={platform} />,
  }[guideId];
  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: theme.accentTint }]}
    >
      <FontScaleContext value={1}>{drawing}</FontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    height: 232,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: RADII.statusCard,
  },
});
