import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { useIsFocused } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";

import { ConnectedBridgeRow } from "@/app/shared/ConnectedBridgeRow";
import { CauseVesselRow } from "@/app/shared/map/CauseVesselRow";
import { useCauseVessel } from "@/app/shared/map/useCauseVessel";
import { RoundButton } from "@/components/RoundButton";
import { Section } from "@/components/Section";
import { MAP_SHADOW } from "@/constants/mapColors";
import { RADII, SPACING } from "@/constants/theme";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

type BridgeCalloutProps = {
  /** Several when their pins cannot be separated. */
  bridgeIds: readonly string[];
  onSelectVessel: (mmsi: string) => void;
  onClose: () => void;
};

/** The status of the pressed pin. A bridge's row leads to Bridge detail. */
export function BridgeCallout({
  bridgeIds,
  onSelectVessel,
  onClose,
}: BridgeCalloutProps) {
  const backgroundColor = useTheme().background;
  const { close } = useMessages(COMMON_MESSAGES);
  // A ship at the bridge is beneath the pin, where it cannot be pressed.
  const cause = useCauseVessel(bridgeIds);

  useAndroidBackButton(useIsFocused(), onClose);

  return (
    <View style={styles.callout}>
      <RoundButton
        icon="close"
        label={close}
        style={styles.close}
        onPress={onClose}
      />
      <View
        testID="bridge-callout"
        aria-live="polite"
        style={[styles.card, { backgroundColor }]}
      >
        <ScrollView alwaysBounceVertical={false}>
          <Section>
            {bridgeIds.map((bridgeId) => (
              <ConnectedBridgeRow key={bridgeId} bridgeId={bridgeId} />
            ))}
            {cause && <CauseVesselRow {...cause} onSelect={onSelectVessel} />}
          </Section>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexShrink: 1, gap: SPACING.sm, pointerEvents: "box-none" },
  close: { alignSelf: "flex-end", boxShadow: MAP_SHADOW },
  card: { flexShrink: 1, borderRadius: RADII.card, boxShadow: MAP_SHADOW },
});
