import { APP_SCHEME } from "@bascule/domain/navigation/deepLinks";
import type { LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";

import type { StackParamList } from "./routes";

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: [`${APP_SCHEME}://`],
  // The default drops a link that takes over 150 ms, as on an Android cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs beneath a linked screen, so that Back has a destination.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Bridges: "",
          Map: "map",
          Alerts: "alerts",
          Settings: "settings",
        },
      },
      BridgeDetail: "bridge/:bridgeId",
      Nearest: "nearest",
      About: "about",
      Guide: "guide/:guideId",
    },
  },
};
