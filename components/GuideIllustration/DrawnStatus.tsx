import { findCatalogBridge } from "@bascule/domain/catalog/bridges";
import { STATUS_MESSAGES } from "@bascule/domain/messages/statusMessages";
import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { StatusSymbol } from "@/components/StatusSymbol";
import { useLocale } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

type DrawnStatusProps = {
  bridgeId: string;
  status: BridgeStatus;
};

/** A bridge and its status, at the scale of a drawing. */
export function DrawnStatus({ bridgeId, status }: DrawnStatusProps) {
  const locale = useLocale();
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <StatusSymbol status={status} size={18} />
      <View>
        <AppText weight="semibold" style={styles.text}>
          {findCatalogBridge(bridgeId)?.names[locale]}
        </AppText>
        <AppText
          weight="semibold"
          color={theme.status[status].text}
          style={styles.text}
        >
          {STATUS_MESSAGES[locale].status[status]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { fontSize: 10, lineHeight: 13 },
});
