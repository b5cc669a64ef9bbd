import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FONT_SOURCES } from "@/constants/fonts";
import { DisplayProvider } from "@/context/DisplayProvider";
import { PreferencesProvider } from "@/context/PreferencesContext";
import { SaveFailureProvider } from "@/context/SaveFailureContext";
import { ServicesContext } from "@/context/ServicesContext";
import { useTheme } from "@/hooks/useTheme";
import type { AppServices } from "@/services/appServices";

import { AppContent } from "./shell/AppContent";
import { CrashBoundary } from "./shell/CrashBoundary";

export function BasculeApp({ services }: { services: AppServices }) {
  const theme = useTheme();
  // If a font fails to load, the app continues with the system's.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && fontError === null) return null;
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: theme.background }}
    >
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SaveFailureProvider>
            <PreferencesProvider>
              <DisplayProvider>
                <CrashBoundary
                  renderContent={(hasRestarted) => (
                    <AppContent ignoresLaunchLink={hasRestarted} />
                  )}
                />
              </DisplayProvider>
            </PreferencesProvider>
          </SaveFailureProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
