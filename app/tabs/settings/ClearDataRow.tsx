import { SETTINGS_MESSAGES } from "@bascule/domain/messages/settingsMessages";
import { useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { usePendingChanges } from "@/context/installSync/usePendingChanges";
import { useClearData } from "@/hooks/useClearData";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";
import { useToast } from "@/hooks/useToast";

export function ClearDataRow() {
  const theme = useTheme();
  const messages = useMessages(SETTINGS_MESSAGES);
  const toast = useToast();
  const clearData = useClearData();
  const { isDeletionPending } = usePendingChanges();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClearing() {
    setIsConfirming(false);
    if (await clearData()) toast.showSuccess(messages.cleared);
    else toast.showError(messages.clearFailed);
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon="trash-outline" tone="destructive" />}
        title={messages.clearData}
        titleColor={theme.status.closed.text}
        subtitle={isDeletionPending && messages.serverDeletionPending}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={messages.clearTitle}
        message={messages.clearMessage}
        confirmLabel={messages.clearConfirm}
        onConfirm={confirmClearing}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
