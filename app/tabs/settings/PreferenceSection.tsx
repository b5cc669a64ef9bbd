import { NAVIGATION_MESSAGES } from "@bascule/domain/messages/navigationMessages";
import {
  LANGUAGE_NAMES,
  SETTINGS_MESSAGES,
} from "@bascule/domain/messages/settingsMessages";
import { PLATFORM_NAVIGATION_APPS } from "@bascule/domain/navigation/navigationUrls";
import { LOCALES } from "@bascule/domain/schemas/common";
import { resolveLocale } from "@bascule/domain/schemas/preferences";
import { useCallback, useEffect, useState } from "react";

import { Section } from "@/components/Section";
import { usePreferences } from "@/context/PreferencesContext";
import { useServices } from "@/context/ServicesContext";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { useMessages } from "@/hooks/useMessages";
import { useObservable } from "@/hooks/useObservable";

import { ChoiceRow } from "./ChoiceRow";

function LanguageRow() {
  const messages = useMessages(SETTINGS_MESSAGES);
  const { language, setLanguage } = usePreferences((state) => state);
  const { displaySettings } = useServices();
  const languageCodes = useObservable(displaySettings.languageCodes);
  return (
    <ChoiceRow
      icon="language-outline"
      title={messages.language}
      note={messages.languageNote}
      options={[
        {
          value: "system",
          label: messages.systemLanguage,
          description: LANGUAGE_NAMES[resolveLocale("system", languageCodes)],
        },
        ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      selectedValue={language}
      onSelect={setLanguage}
    />
  );
}

function NavigationAppRow() {
  const messages = useMessages(SETTINGS_MESSAGES);
  const { appNames } = useMessages(NAVIGATION_MESSAGES);
  const { navApp, setNavApp } = usePreferences((state) => state);
  const { navigationApps } = useServices();
  const platformApps = PLATFORM_NAVIGATION_APPS[navigationApps.platform];
  const [installedApps, setInstalledApps] = useState(platformApps);

  const loadInstalledApps = useCallback(() => {
    void navigationApps.listInstalledApps().then(setInstalledApps);
  }, [navigationApps]);
  useEffect(loadInstalledApps, [loadInstalledApps]);
  useForegroundEffect(loadInstalledApps);

  return (
    <ChoiceRow
      icon="navigate-outline"
      title={messages.navigationApp}
      note={messages.navigationAppNote}
      options={[
        { value: "ask", label: messages.askEveryTime },
        ...platformApps.map((app) => ({
          value: app,
          label: appNames[app],
          description: installedApps.includes(app)
            ? undefined
            : messages.notInstalled,
        })),
      ]}
      selectedValue={navApp}
      onSelect={setNavApp}
    />
  );
}

function UnitsRow() {
  const messages = useMessages(SETTINGS_MESSAGES);
  const { units, setUnits } = usePreferences((state) => state);
  return (
    <ChoiceRow
      icon="speedometer-outline"
      title={messages.units}
      note={messages.unitsNote}
      options={[
        { value: "km", label: messages.unitNames.km },
        { value: "mi", label: messages.unitNames.mi },
      ]}
      selectedValue={units}
      onSelect={setUnits}
    />
  );
}

export function PreferenceSection() {
  const messages = useMessages(SETTINGS_MESSAGES);
  return (
    <Section title={messages.preferences}>
      <LanguageRow />
      <NavigationAppRow />
      <UnitsRow />
    </Section>
  );
}
