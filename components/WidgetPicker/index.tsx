import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { REGIONS } from "@bascule/domain/catalog/referenceData";
import {
  FOLLOWS_SELECTION,
  NEAREST_SELECTION,
  type WidgetSelection,
} from "@bascule/domain/displayStatus/widgetSelection";
import { STATUS_MESSAGES } from "@bascule/domain/messages/statusMessages";
import { WIDGET_PICKER_MESSAGES } from "@bascule/domain/messages/widgetPickerMessages";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { IconBadge } from "@/components/IconBadge";
import { OptionList } from "@/components/OptionList";
import { PushedScreen } from "@/components/PushedScreen";
import { SectionTitle } from "@/components/SectionTitle";
import { SPACING } from "@/constants/theme";
import { useLocale, useMessages } from "@/hooks/useMessages";

export type WidgetPickerProps = {
  /** Null for a new widget. */
  selection: WidgetSelection | null;
  hasSaveFailed: boolean;
  onSelect: (selection: WidgetSelection) => void;
  onCancel: () => void;
};

/** Chooses what an Android widget shows. */
export function WidgetPicker({
  selection,
  hasSaveFailed,
  onSelect,
  onCancel,
}: WidgetPickerProps) {
  const locale = useLocale();
  const messages = useMessages(WIDGET_PICKER_MESSAGES);
  const { railOnly } = useMessages(STATUS_MESSAGES);
  const listProps = { selectedValue: selection ?? "", onSelect };
  const automaticOptions = [
    {
      value: NEAREST_SELECTION,
      label: messages.nearest,
      description: messages.nearestDescription,
      leading: <IconBadge icon="navigate" />,
    },
    {
      value: FOLLOWS_SELECTION,
      label: messages.follows,
      description: messages.followsDescription,
      leading: <IconBadge icon="star" />,
    },
  ];
  const listBridgeOptions = (regionId: string) =>
    CATALOG_BRIDGES.filter((bridge) => bridge.regionId === regionId).map(
      ({ id, names, traffic }) => ({
        value: id,
        label: names[locale],
        description: traffic === "rail_only" ? railOnly : undefined,
      }),
    );

  return (
    <PushedScreen title={messages.title} onBack={onCancel}>
      {hasSaveFailed && <Banner message={messages.saveFailed} />}
      <OptionList options={automaticOptions} {...listProps} />
      {REGIONS.map(({ id, names }) => (
        <View key={id} style={styles.region}>
          <SectionTitle>{names[locale]}</SectionTitle>
          <OptionList options={listBridgeOptions(id)} {...listProps} />
        </View>
      ))}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ region: { gap: SPACING.sm } });
