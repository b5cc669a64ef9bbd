import { useBottomSheetModal } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAlertTaps } from "@/hooks/useAlertTaps";

/** Handles requests to navigate that come from outside the app's screens. */
export function ExternalRequests() {
  const navigation = useNavigation();
  const { nearestRequests } = useServices();
  const { dismissAll } = useBottomSheetModal();

  useEffect(
    () => nearestRequests.subscribe(() => navigation.navigate("Nearest")),
    [navigation, nearestRequests],
  );

  useAlertTaps((bridgeId) => navigation.navigate("BridgeDetail", { bridgeId }));

  // Sheets are drawn above the navigator, and would cover the new screen.
  useEffect(
    () => navigation.addListener("state", dismissAll),
    [navigation, dismissAll],
  );

  return null;
}
