import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { AboutScreen } from "@/app/screens/AboutScreen";
import { BridgeDetailScreen } from "@/app/screens/BridgeDetailScreen";
import { GuideScreen } from "@/app/screens/GuideScreen";
import { NearestScreen } from "@/app/screens/NearestScreen";
import { SheetProvider } from "@/components/Sheet/SheetProvider";
import { ToastOutlet } from "@/components/ToastOutlet";
import { useServices } from "@/context/ServicesContext";
import { useAppearance, useTheme } from "@/hooks/useTheme";

import { ExternalRequests } from "./ExternalRequests";
import { LINKING } from "./linking";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

const TABS_ONLY_STATE = { routes: [{ name: "Tabs" }] };

function useNavigationTheme(): Theme {
  const { background } = useTheme();
  const baseTheme = useAppearance() === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

export type RootNavigatorProps = {
  /** After a crash, the link that launched the app must not open again. */
  ignoresLaunchLink: boolean;
};

export function RootNavigator({ ignoresLaunchLink }: RootNavigatorProps) {
  const theme = useNavigationTheme();
  const { hideSplashScreen } = useServices();
  const [isReady, setIsReady] = useState(false);
  const [isScreenPushed, setIsScreenPushed] = useState(false);
  const navigationRef = useNavigationContainerRef();

  function handleStateChange() {
    setIsScreenPushed((navigationRef.getRootState()?.index ?? 0) > 0);
  }

  function handleReady() {
    handleStateChange();
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={LINKING}
      initialState={ignoresLaunchLink ? TABS_ONLY_STATE : undefined}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="BridgeDetail" component={BridgeDetailScreen} />
          <Stack.Screen
            name="Nearest"
            component={NearestScreen}
            options={{ animation: "none" }}
          />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
        </Stack.Navigator>
        {isReady && <ExternalRequests />}
      </SheetProvider>
      <ToastOutlet hasHeaderButtons={isScreenPushed} />
    </NavigationContainer>
  );
}
