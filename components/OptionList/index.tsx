import type { ReactNode } from "react";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useTheme } from "@/hooks/useTheme";

export type ListOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
};

export type OptionListProps<Value> = {
  options: readonly ListOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** A single choice, as radio rows. */
export function OptionList<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>) {
  const theme = useTheme();
  return (
    <Section>
      {options.map(({ value, label, description, leading }) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={value}
            role="radio"
            aria-checked={isSelected}
            title={label}
            subtitle={description}
            leading={leading}
            trailing={
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                color={isSelected ? theme.accent : theme.textSecondary}
              />
            }
            onPress={() => onSelect(value)}
          />
        );
      })}
    </Section>
  );
}
