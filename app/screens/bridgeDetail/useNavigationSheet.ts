import { NAVIGATION_MESSAGES } from "@bascule/domain/messages/navigationMessages";
import { selectApproach } from "@bascule/domain/navigation/approach";
import {
  listNavigationChoices,
  type NavigationChoice,
} from "@bascule/domain/navigation/navigationChoices";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { useState } from "react";

import type { NavigationSheetProps } from "@/components/NavigationSheet";
import { useFeedStore } from "@/context/FeedContext";
import { useDeviceLocation } from "@/context/LocationContext";
import { usePreferences } from "@/context/PreferencesContext";
import { useServices } from "@/context/ServicesContext";
import { useLocale, useMessages } from "@/hooks/useMessages";
import { useToast } from "@/hooks/useToast";

/** A lift bridge or a fixed crossing. */
type Crossing = Pick<Bridge, "id" | "names" | "lat" | "lng">;

type NavigationRequest = { crossing: Crossing; choices: NavigationChoice[] };

/** The state of a `NavigationSheet`, and the function that opens it. */
export function useNavigationSheet() {
  const { navigationApps } = useServices();
  const feedStore = useFeedStore();
  const refreshLocation = useDeviceLocation((state) => state.refresh);
  const preference = usePreferences((state) => state.navApp);
  const messages = useMessages(NAVIGATION_MESSAGES);
  const locale = useLocale();
  const toast = useToast();
  const [request, setRequest] = useState<NavigationRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  async function openSheet(crossing: Crossing) {
    const installedApps = await navigationApps.listInstalledApps();
    setRequest({
      crossing,
      choices: listNavigationChoices(installedApps, preference),
    });
    setIsVisible(true);
  }

  async function startNavigation({ app }: NavigationChoice) {
    if (request === null) return;
    setIsVisible(false);
    const { crossing } = request;
    const { position } = await refreshLocation();
    const approach = selectApproach(
      crossing,
      feedStore.getState().referenceData,
      position,
    );
    await navigationApps
      .startNavigation(app, { ...approach, name: crossing.names[locale] })
      .catch(() => toast.showError(messages.openFailed));
  }

  const sheetProps: NavigationSheetProps = {
    isVisible,
    destinationName: request?.crossing.names[locale] ?? "",
    choices: request?.choices ?? [],
    onChoose: (choice) => void startNavigation(choice),
    onClose: () => setIsVisible(false),
  };
  return {
    openSheet: (crossing: Crossing) => void openSheet(crossing),
    sheetProps,
  };
}
