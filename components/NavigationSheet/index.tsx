import { NAVIGATION_MESSAGES } from "@bascule/domain/messages/navigationMessages";
import type { NavigationChoice } from "@bascule/domain/navigation/navigationChoices";

import type { IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { useMessages } from "@/hooks/useMessages";

export type NavigationSheetProps = {
  isVisible: boolean;
  destinationName: string;
  choices: readonly NavigationChoice[];
  onChoose: (choice: NavigationChoice) => void;
  onClose: () => void;
};

const APP_ICONS: Record<NavigationChoice["app"], IconName> = {
  apple: "map",
  google: "location",
  waze: "car",
  system: "map",
};

export function NavigationSheet({
  isVisible,
  destinationName,
  choices,
  onChoose,
  onClose,
}: NavigationSheetProps) {
  const messages = useMessages(NAVIGATION_MESSAGES);

  function describeChoice({ isDefault, missingApp }: NavigationChoice) {
    if (missingApp)
      return messages.missingDefault(messages.appNames[missingApp]);
    return isDefault ? messages.defaultApp : null;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={messages.navigateTo(destinationName)}
      subtitle={messages.chooseApp}
      onClose={onClose}
    >
      <Section>
        {choices.map((choice) => (
          <ListRow
            key={choice.app}
            leading={<IconBadge icon={APP_ICONS[choice.app]} size={36} />}
            title={messages.appNames[choice.app]}
            subtitle={describeChoice(choice)}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
