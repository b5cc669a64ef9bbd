import { createWidget } from "expo-widgets";

import { displayStoreModule } from "@/modules/displayStore/displayStoreModule";
import { HomeScreenWidget } from "@/widgets/HomeScreenWidget";
import { LockScreenWidget } from "@/widgets/LockScreenWidget";

import { createDisplayStore } from "./displayStore";
import { createStoredWidgetService } from "./storedWidgetService";
import { syncWidgetRegistration } from "./widgetRequests";
import type { WidgetService } from "./widgetService";

// These calls store the layouts under the names that LayoutView.swift reads.
createWidget("HomeScreenWidget", HomeScreenWidget);
createWidget("LockScreenWidget", LockScreenWidget);

export function createDeviceWidgetService(apiUrl: string): WidgetService {
  const store = createDisplayStore(displayStoreModule);
  const hasWidgets = async () => (await displayStoreModule.countWidgets()) > 0;
  return createStoredWidgetService(apiUrl, store, {
    hasWidgets,
    async updateWidgets() {
      // The extension registers on reload, but never runs without a widget.
      await displayStoreModule.reloadWidgets();
      if (!(await hasWidgets())) {
        await syncWidgetRegistration(store, [], Date.now());
      }
    },
  });
}
