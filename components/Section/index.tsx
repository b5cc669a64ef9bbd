import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SectionTitle } from "@/components/SectionTitle";
import { BORDER_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type SectionProps = {
  title?: string;
  /** A note below the card. */
  footer?: string;
  /** The rows of the card; a separator is drawn between each two. */
  children: ReactNode;
};

export function Section({ title, footer, children }: SectionProps) {
  const borderColor = useTheme().border;
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.card, { borderColor }]}>
        {rows.map((row, index) => (
          <View
            key={row.key}
            style={index > 0 && [styles.separated, { borderColor }]}
          >
            {row}
          </View>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="secondary" tone="secondary">
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: {
    overflow: "hidden",
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
  },
  separated: { borderTopWidth: BORDER_WIDTH },
});
