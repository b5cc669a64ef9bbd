import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ButtonRow } from "@/components/ButtonRow";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { SPACING } from "@/constants/theme";
import { useMessages } from "@/hooks/useMessages";

export type ConfirmationSheetProps = Omit<SheetProps, "children"> & {
  message: string;
  confirmLabel: string;
  /** Default: "destructive". */
  confirmVariant?: "destructive" | "primary";
  /** The caller closes the sheet. */
  onConfirm: () => void;
};

export function ConfirmationSheet({
  message,
  confirmLabel,
  confirmVariant = "destructive",
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps) {
  const messages = useMessages(COMMON_MESSAGES);
  return (
    <Sheet {...sheetProps}>
      <AppText tone="secondary" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow>
        <ActionButton
          variant="outlined"
          label={messages.cancel}
          onPress={sheetProps.onClose}
          style={styles.button}
        />
        <ActionButton
          variant={confirmVariant}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
  button: { flexGrow: 1 },
});
