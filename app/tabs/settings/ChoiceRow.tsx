import { useState } from "react";

import type { IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { OptionList, type OptionListProps } from "@/components/OptionList";
import { Sheet } from "@/components/Sheet";

type ChoiceRowProps<Value> = OptionListProps<Value> & {
  icon: IconName;
  title: string;
  /** Below the title of the sheet. */
  note: string;
};

/** A row that shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  note,
  options,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>) {
  const [isChoosing, setIsChoosing] = useState(false);

  function selectOption(value: Value) {
    onSelect(value);
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon={icon} />}
        title={title}
        subtitle={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title={title}
        subtitle={note}
        onClose={() => setIsChoosing(false)}
      >
        <OptionList
          options={options}
          selectedValue={selectedValue}
          onSelect={selectOption}
        />
      </Sheet>
    </>
  );
}
