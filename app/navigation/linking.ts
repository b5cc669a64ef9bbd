import { APP_SCHEME } from "@bascule/domain/navigation/deepLinks";
import type { LinkingOptions } from "@react-navigation/native";

import type { StackParamList } from "./routes";

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: [`${APP_SCHEME}://`],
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
