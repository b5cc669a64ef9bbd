import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { StyleSheet, View } from "react-native";

import { Section } from "@/components/Section";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { SPACING } from "@/constants/theme";
import { useMessages } from "@/hooks/useMessages";

const TITLE_WIDTHS_BY_SECTION = [
  [124, 96, 132, 116, 104],
  [84, 128, 108],
];

export function BridgeListSkeleton() {
  const messages = useMessages(BRIDGE_LIST_MESSAGES);
  return (
    <Skeleton label={messages.loading}>
      {TITLE_WIDTHS_BY_SECTION.map((titleWidths, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          <SkeletonBlock width={140} height={12} />
          <Section>
            {titleWidths.map((titleWidth) => (
              <View key={titleWidth} style={styles.row}>
                <SkeletonBlock width={32} height={32} />
                <View style={styles.text}>
                  <SkeletonBlock width={titleWidth} height={14} />
                  <SkeletonBlock width={168} height={10} />
                </View>
              </View>
            ))}
          </Section>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  row: {
    height: 65,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
  },
  text: { gap: SPACING.sm },
});
