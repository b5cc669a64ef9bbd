import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PRESSED_OPACITY, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type SwipeToDeleteProps = {
  label: string;
  onDelete: () => void;
  /**
   * Returns an opaque row, which ignores presses while `isSwiped` and also
   * offers deletion as an accessibility action.
   */
  renderRow: (isSwiped: boolean) => ReactNode;
};

export function SwipeToDelete({
  label,
  onDelete,
  renderRow,
}: SwipeToDeleteProps) {
  const { fill, onFill } = useTheme().status.closed;
  const [isOpen, setIsOpen] = useState(false);

  function renderDeleteButton() {
    return (
      <Pressable
        role="button"
        aria-label={label}
        aria-hidden={!isOpen}
        onPress={onDelete}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: fill },
          pressed && { opacity: PRESSED_OPACITY },
        ]}
      >
        <Icon name="trash-outline" color={onFill} />
        <AppText variant="caption" weight="semibold" color={onFill}>
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {renderRow(isOpen)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
  },
});
