import { getBridgeDisplay } from "@bascule/domain/display/bridgeDisplay";
import { getBridgeText } from "@bascule/domain/display/bridgeText";
import { getClosureTimeline } from "@bascule/domain/display/closureTimeline";
import { getStatusCardText } from "@bascule/domain/display/statusCardText";
import { capitalizeText } from "@bascule/domain/display/capitalizeText";
import { BRIDGE_DETAIL_MESSAGES } from "@bascule/domain/messages/bridgeDetailMessages";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { BridgeReference } from "@bascule/domain/schemas/referenceData";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BridgeIllustration } from "@/components/BridgeIllustration";
import { StatusSymbol } from "@/components/StatusSymbol";
import { RADII, SPACING } from "@/constants/theme";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";
import { joinPhrases } from "@/utils/joinPhrases";

import { CardHeadline } from "./CardHeadline";
import { RangeBar } from "./RangeBar";

export type StatusCardProps = {
  bridge: Bridge;
  reference: BridgeReference;
  nowMs: number;
};

export function StatusCard({ bridge, reference, nowMs }: StatusCardProps) {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  const messages = useMessages(BRIDGE_DETAIL_MESSAGES);

  const isRailOnly = reference.traffic === "rail_only";
  const display = getBridgeDisplay(bridge, nowMs);
  const text = getBridgeText(display, nowMs, timeFormat);
  const cardText = getStatusCardText(display, {
    bridge,
    isRailOnly,
    nowMs,
    timeFormat,
  });
  const timeline = getClosureTimeline(bridge, display, nowMs);
  const statusColors = theme.status[display.status];
  const notes = isRailOnly
    ? [...cardText.notes, messages.railOnlyNote]
    : cardText.notes;

  return (
    <View
      testID="status-card"
      style={[styles.card, { backgroundColor: statusColors.tint }]}
    >
      <View style={styles.content}>
        <View accessible style={styles.statusLine}>
          <View style={styles.status}>
            <StatusSymbol status={display.status} size={26} />
            <AppText
              variant="title"
              weight="bold"
              color={statusColors.text}
              style={styles.statusLabel}
            >
              {joinPhrases([text.statusLabel, text.qualifier])}
            </AppText>
          </View>
          {text.ageText !== null && (
            <AppText variant="secondary" tone="secondary">
              {text.ageText}
            </AppText>
          )}
        </View>
        {text.headline && (
          <CardHeadline
            headline={text.headline}
            clockTime={cardText.clockTime}
          />
        )}
        {cardText.summary !== null && (
          <AppText variant="estimate">{cardText.summary}</AppText>
        )}
        {timeline && <RangeBar timeline={timeline} />}
        <View accessible style={styles.notes}>
          {text.nextShipText !== null && (
            <AppText weight="semibold" isTabular>
              {text.nextShipText}
            </AppText>
          )}
          {notes.map((note) => (
            <AppText key={note} variant="secondary" tone="secondary">
              {capitalizeText(note)}
            </AppText>
          ))}
        </View>
      </View>
      <BridgeIllustration
        mechanism={reference.mechanism}
        isRailOnly={isRailOnly}
        status={display.status}
        closurePhase={bridge.closurePhase}
        closureReason={bridge.closureReason}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: RADII.statusCard },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginBottom: SPACING.xxs,
  },
  status: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  statusLabel: { flexShrink: 1 },
  notes: { gap: SPACING.xxs },
});
