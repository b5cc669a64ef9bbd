import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";

import {
  PermissionCard,
  type PermissionCardProps,
} from "@/components/PermissionCard";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { useServices } from "@/context/ServicesContext";
import { useMessages } from "@/hooks/useMessages";

type SystemSettingsSheetProps = Omit<SheetProps, "children"> & {
  card: Omit<PermissionCardProps, "action">;
};

/** Explains a system setting that blocks an action, and links to it. */
export function SystemSettingsSheet({
  card,
  ...sheetProps
}: SystemSettingsSheetProps) {
  const { openSystemSettings } = useServices();
  const { openSettings } = useMessages(COMMON_MESSAGES);
  return (
    <Sheet {...sheetProps}>
      <PermissionCard
        {...card}
        action={{ label: openSettings, onPress: openSystemSettings }}
      />
    </Sheet>
  );
}
