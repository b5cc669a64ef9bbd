import { displayStoreModule } from "@/modules/displayStore/displayStoreModule";

import { androidWidgetHost } from "./deviceAndroidWidgetHost";
import { createDisplayStore } from "./displayStore";
import { createStoredWidgetService } from "./storedWidgetService";
import type { WidgetService } from "./widgetService";

export function createDeviceWidgetService(apiUrl: string): WidgetService {
  const store = createDisplayStore(displayStoreModule);
  return createStoredWidgetService(apiUrl, store, androidWidgetHost);
}
