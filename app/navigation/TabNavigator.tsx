import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { AlertsTab } from "@/app/tabs/AlertsTab";
import { BridgesTab } from "@/app/tabs/BridgesTab";
import { MapTab } from "@/app/tabs/MapTab";
import { SettingsTab } from "@/app/tabs/SettingsTab";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Bridges" component={BridgesTab} />
      <Tab.Screen name="Map" component={MapTab} />
      <Tab.Screen name="Alerts" component={AlertsTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
