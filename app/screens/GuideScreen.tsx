import {
  GUIDE_IDS,
  GUIDE_MESSAGES,
} from "@bascule/domain/messages/guideMessages";
import { StyleSheet, View } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { GuideIllustration } from "@/components/GuideIllustration";
import { PushedScreen } from "@/components/PushedScreen";
import { Section } from "@/components/Section";
import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

function GuideStep({ position, text }: { position: number; text: string }) {
  const theme = useTheme();
  return (
    <View accessible style={styles.step}>
      <View style={[styles.number, { backgroundColor: theme.accent }]}>
        <AppText
          variant="secondary"
          weight="bold"
          maxScale={1.3}
          color={theme.onAccent}
        >
          {position}
        </AppText>
      </View>
      <AppText style={styles.stepText}>{text}</AppText>
    </View>
  );
}

export function GuideScreen({ route, navigation }: StackScreenProps<"Guide">) {
  const { platform } = useServices().navigationApps;
  const messages = useMessages(GUIDE_MESSAGES);
  // A deep link can carry any text as its parameter.
  const guideId =
    GUIDE_IDS.find((id) => id === route.params.guideId) ?? GUIDE_IDS[0];
  const { title, summary, steps, tip } = messages.guides[platform][guideId];
  return (
    <PushedScreen title={title} subtitle={summary} onBack={navigation.goBack}>
      <GuideIllustration guideId={guideId} platform={platform} />
      <Section title={messages.stepsTitle} footer={tip}>
        {steps.map((text, index) => (
          <GuideStep key={text} position={index + 1} text={text} />
        ))}
      </Section>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 14,
  },
  number: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  stepText: { flex: 1 },
});
