import { NAVIGATION_MESSAGES } from "@bascule/domain/messages/navigationMessages";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { NavigationSheet } from "@/components/NavigationSheet";
import { useBridge } from "@/context/FeedContext";
import { useMessages } from "@/hooks/useMessages";

import { useNavigationSheet } from "./useNavigationSheet";

export function NavigateButton({ bridgeId }: { bridgeId: string }) {
  const messages = useMessages(NAVIGATION_MESSAGES);
  const bridge = useBridge(bridgeId);
  const { openSheet, sheetProps } = useNavigationSheet();
  if (!bridge) return null;
  return (
    <>
      <ActionButton
        variant="outlined"
        icon="navigate-outline"
        label={messages.navigate}
        style={styles.button}
        onPress={() => openSheet(bridge)}
      />
      <NavigationSheet {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
