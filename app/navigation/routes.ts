import type { GuideId } from "@bascule/domain/messages/guideMessages";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Bridges: undefined;
  /** `bridgeId` is the bridge to show. */
  Map: { bridgeId?: string } | undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BridgeDetail: { bridgeId: string };
  /** Shows nothing: it resolves the nearest bridge and replaces itself. */
  Nearest: undefined;
  About: undefined;
  Guide: { guideId: GuideId };
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

// React Navigation types `useNavigation` through this declaration.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's interface
    interface RootParamList extends StackParamList {}
  }
}
