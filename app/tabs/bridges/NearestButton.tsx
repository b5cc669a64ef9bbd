import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { resolveNearestBridgeId } from "@bascule/domain/navigation/nearestBridge";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { RoundButton } from "@/components/RoundButton";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
import { useDeviceLocation } from "@/context/LocationContext";
import { useServices } from "@/context/ServicesContext";
import { useFontScale } from "@/hooks/useFontScale";
import { useMessages } from "@/hooks/useMessages";

/** On a narrower screen, the label would push the title onto two lines. */
const MIN_LABELLED_WIDTH = 350;

export function NearestButton() {
  const navigation = useNavigation();
  const messages = useMessages(BRIDGE_LIST_MESSAGES);
  const commonMessages = useMessages(COMMON_MESSAGES);
  const { openSystemSettings } = useServices();
  const isDenied = useDeviceLocation((state) => state.permission === "denied");
  const requestPosition = useDeviceLocation((state) => state.requestPosition);
  const [isLocating, setIsLocating] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasLabel =
    useWindowDimensions().width / useFontScale() >= MIN_LABELLED_WIDTH;

  async function openNearestBridge() {
    setIsLocating(true);
    const { position } = await requestPosition();
    setIsLocating(false);
    // The user may have gone elsewhere while the phone was finding its position.
    if (!navigation.isFocused()) return;
    const bridgeId = resolveNearestBridgeId(position, []);
    if (bridgeId === null) setIsSheetVisible(true);
    else navigation.navigate("BridgeDetail", { bridgeId });
  }

  function handleConfirm() {
    setIsSheetVisible(false);
    if (isDenied) openSystemSettings();
    else void openNearestBridge();
  }

  const buttonProps = {
    variant: "outlined",
    icon: "navigate-outline",
    label: messages.nearest,
    isLoading: isLocating,
    onPress: () => void openNearestBridge(),
  } as const;

  return (
    <>
      {hasLabel ? (
        <ActionButton {...buttonProps} style={styles.pill} />
      ) : (
        <RoundButton {...buttonProps} />
      )}
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title={messages.nearestUnavailable}
        message={isDenied ? messages.locationDenied : messages.positionMissing}
        confirmLabel={
          isDenied ? commonMessages.openSettings : commonMessages.tryAgain
        }
        confirmVariant="primary"
        onConfirm={handleConfirm}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
