import { getAlertText } from "@bascule/domain/alerts/alertText";
import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import { formatClockTime } from "@bascule/domain/time/timeFormats";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { ListRow } from "@/components/ListRow";
import { StatusSymbol } from "@/components/StatusSymbol";
import { useTimeFormat } from "@/hooks/useMessages";

function getAlertStatus({ kind, isClosingAgain }: BridgeAlert): BridgeStatus {
  if (kind !== "reopened") return kind;
  return isClosingAgain ? "closing_soon" : "open";
}

/** Memoised, because the history renders again each minute. */
export const AlertRow = memo(function AlertRow({
  alert,
}: {
  alert: BridgeAlert;
}) {
  const navigation = useNavigation();
  const timeFormat = useTimeFormat();
  // Without the vessel, each row keeps to two lines.
  const { title, body } = getAlertText(
    { ...alert, vesselName: null },
    timeFormat,
  );
  return (
    <ListRow
      leading={<StatusSymbol status={getAlertStatus(alert)} size={28} />}
      title={title}
      subtitle={body}
      value={formatClockTime(Date.parse(alert.occurredAt), timeFormat)}
      hasChevron={false}
      onPress={() =>
        navigation.navigate("BridgeDetail", { bridgeId: alert.bridgeId })
      }
    />
  );
});
