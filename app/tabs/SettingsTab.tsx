import {
  GUIDE_IDS,
  GUIDE_MESSAGES,
  type GuideId,
} from "@bascule/domain/messages/guideMessages";
import { SETTINGS_MESSAGES } from "@bascule/domain/messages/settingsMessages";
import { useNavigation } from "@react-navigation/native";

import type { IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { TabScreen } from "@/components/TabScreen";
import { useServices } from "@/context/ServicesContext";
import { useMessages } from "@/hooks/useMessages";

import { ClearDataRow } from "./settings/ClearDataRow";
import { PreferenceSection } from "./settings/PreferenceSection";

const GUIDE_ICONS: Record<GuideId, IconName> = {
  control: "toggle-outline",
  widgets: "grid-outline",
  car: "car-outline",
};

export function SettingsTab() {
  const navigation = useNavigation();
  const { platform } = useServices().navigationApps;
  const messages = useMessages(SETTINGS_MESSAGES);
  const guides = useMessages(GUIDE_MESSAGES).guides[platform];
  return (
    <TabScreen title={messages.title}>
      <ScreenBody>
        <PreferenceSection />
        <Section title={messages.guides}>
          {GUIDE_IDS.map((guideId) => (
            <ListRow
              key={guideId}
              leading={<IconBadge icon={GUIDE_ICONS[guideId]} />}
              title={guides[guideId].title}
              subtitle={guides[guideId].summary}
              onPress={() => navigation.navigate("Guide", { guideId })}
            />
          ))}
        </Section>
        <Section title={messages.privacyAndInfo}>
          <ListRow
            leading={<IconBadge icon="information-outline" />}
            title={messages.about}
            onPress={() => navigation.navigate("About")}
          />
          <ClearDataRow />
        </Section>
      </ScreenBody>
    </TabScreen>
  );
}
