import { PALETTES } from "@bascule/domain/display/palette";
import { ABOUT_MESSAGES } from "@bascule/domain/messages/aboutMessages";
import { StyleSheet, View } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { BasculeMark } from "@/components/BasculeMark";
import { Icon, type IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { PushedScreen } from "@/components/PushedScreen";
import { Section } from "@/components/Section";
import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

type FactRowProps = { icon: IconName; title: string; detail: string };

function FactRow({ icon, title, detail }: FactRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={!isLargeText && <IconBadge icon={icon} />}
      title={title}
      subtitle={detail}
    />
  );
}

function AppIdentity() {
  const { appVersion } = useServices();
  const messages = useMessages(ABOUT_MESSAGES);
  return (
    <View accessible style={styles.identity}>
      <View style={styles.appIcon}>
        <BasculeMark size={72} color={PALETTES.light.onAccent} />
      </View>
      <AppText variant="estimate">Bascule</AppText>
      <AppText tone="secondary" style={styles.centered}>
        {messages.tagline}
      </AppText>
      <AppText variant="secondary" tone="secondary">
        {messages.version(appVersion)}
      </AppText>
    </View>
  );
}

function SafetyNotice() {
  const { text, tint } = useTheme().status.closing_soon;
  const messages = useMessages(ABOUT_MESSAGES);
  return (
    <View accessible style={[styles.notice, { backgroundColor: tint }]}>
      <View style={styles.noticeTitle}>
        <Icon name="warning-outline" color={text} />
        <AppText variant="button" color={text} style={styles.wrapping}>
          {messages.safetyTitle}
        </AppText>
      </View>
      <AppText variant="secondary">{messages.safetyMessage}</AppText>
    </View>
  );
}

export function AboutScreen({ navigation }: StackScreenProps<"About">) {
  const { title, privacyTitle, privacy, sourcesTitle, sources } =
    useMessages(ABOUT_MESSAGES);
  return (
    <PushedScreen title={title} onBack={navigation.goBack}>
      <AppIdentity />
      <SafetyNotice />
      <Section title={privacyTitle}>
        <FactRow icon="person-outline" {...privacy.account} />
        <FactRow icon="location-outline" {...privacy.location} />
        <FactRow icon="server-outline" {...privacy.server} />
        <FactRow icon="time-outline" {...privacy.retention} />
      </Section>
      <Section title={sourcesTitle}>
        <FactRow icon="pulse-outline" {...sources.status} />
        <FactRow icon="boat-outline" {...sources.ships} />
        <FactRow icon="map-outline" {...sources.maps} />
        <FactRow icon="text-outline" {...sources.design} />
      </Section>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  appIcon: {
    marginBottom: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: PALETTES.light.accent,
  },
  centered: { textAlign: "center" },
  notice: { gap: 6, padding: 14, borderRadius: RADII.card },
  noticeTitle: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  wrapping: { flex: 1 },
});
