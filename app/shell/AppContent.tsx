import {
  RootNavigator,
  type RootNavigatorProps,
} from "@/app/navigation/RootNavigator";
import { AlertProviders } from "@/context/AlertProviders";
import { FeedProvider } from "@/context/FeedContext";
import { FollowsProvider } from "@/context/FollowsContext";
import { InstallProvider } from "@/context/InstallContext";
import { LocationProvider } from "@/context/LocationContext";

import { AppEffects } from "./AppEffects";
import { SuspendedCover } from "./SuspendedCover";

/** The stores and screens that a restart after a crash creates again. */
export function AppContent(navigatorProps: RootNavigatorProps) {
  return (
    <InstallProvider>
      <FeedProvider>
        <FollowsProvider>
          <LocationProvider>
            <AlertProviders>
              <RootNavigator {...navigatorProps} />
              <SuspendedCover />
              <AppEffects />
            </AlertProviders>
          </LocationProvider>
        </FollowsProvider>
      </FeedProvider>
    </InstallProvider>
  );
}
