import type { DisplayStatus } from "@bascule/domain/displayStatus/displayStatusSchema";

import { createOperationQueue } from "@/utils/createOperationQueue";

import { writeDocumentUnlessOlder, type DisplayStore } from "./displayStore";
import type { PublishedSettings, WidgetService } from "./widgetService";

/** The operating system's side of the widgets. */
export type WidgetHost = Pick<WidgetService, "hasWidgets"> & {
  /** Redraws the widgets from the store and updates their registration. */
  updateWidgets(): Promise<void>;
};

export function createStoredWidgetService(
  apiUrl: string,
  store: DisplayStore,
  host: WidgetHost,
): WidgetService {
  // Writes run in call order, so an earlier `publish` cannot undo `clear`.
  const enqueueWrite = createOperationQueue();

  async function writeState(
    settings: PublishedSettings,
    document: DisplayStatus,
  ): Promise<void> {
    const stored = await store.settings.read();
    // Clear my data replaces the install id, and no location may outlive it.
    const storedLocation =
      stored?.installId === settings.installId ? stored.lastLocation : null;
    const { lastLocation = storedLocation } = settings;
    await store.settings.write({ ...settings, apiUrl, lastLocation });
    await writeDocumentUnlessOlder(store, document);
  }

  return {
    hasWidgets: host.hasWidgets,
    async publish(settings, document) {
      await enqueueWrite(() => writeState(settings, document));
      await host.updateWidgets();
    },
    clear: () =>
      enqueueWrite(async () => {
        await store.settings.remove();
        await store.document.remove();
        await store.registrationRecord.remove();
      }),
  };
}
