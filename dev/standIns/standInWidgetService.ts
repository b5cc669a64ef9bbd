import {
  createDisplayStore,
  type DisplayFiles,
} from "@/services/widgets/displayStore";
import { createStoredWidgetService } from "@/services/widgets/storedWidgetService";
import { syncWidgetRegistration } from "@/services/widgets/widgetRequests";
import type { WidgetService } from "@/services/widgets/widgetService";

import type { SimulatedDevice } from "./simulatedDevice";

export function createMemoryFiles(
  textsByName = new Map<string, string>(),
): DisplayFiles {
  return {
    readFile: async (fileName) => textsByName.get(fileName) ?? null,
    writeFile: async (fileName, text) => void textsByName.set(fileName, text),
    removeFile: async (fileName) => void textsByName.delete(fileName),
  };
}

/** Registers the simulated device's widgets with the real server. */
export function createStandInWidgetService(
  device: SimulatedDevice,
  apiUrl: string,
  store = createDisplayStore(createMemoryFiles()),
): WidgetService {
  async function updateWidgets() {
    const { widgetSelections, isOnline } = device.getState();
    if (isOnline) {
      await syncWidgetRegistration(store, widgetSelections, Date.now());
    }
  }
  device.subscribe((state, previousState) => {
    if (state.widgetSelections !== previousState.widgetSelections) {
      void updateWidgets();
    }
  });
  return createStoredWidgetService(apiUrl, store, {
    hasWidgets: async () => device.getState().widgetSelections.length > 0,
    updateWidgets,
  });
}
