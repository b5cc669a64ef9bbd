import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/components/EmptyState";
import { ScreenBody } from "@/components/ScreenBody";
import { useServices } from "@/context/ServicesContext";
import { useMessages } from "@/hooks/useMessages";

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const messages = useMessages(COMMON_MESSAGES);
  const { hideSplashScreen } = useServices();

  // A crash during launch comes before the navigator has hidden the splash.
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenBody>
        <EmptyState
          icon="construct-outline"
          title={messages.crashTitle}
          message={messages.crashMessage}
          action={{ label: messages.restart, onPress: onRestart }}
        />
      </ScreenBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
