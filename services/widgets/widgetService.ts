import type { DisplayStatus } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { SharedSettings } from "@bascule/domain/displayStatus/sharedSettings";

export type PublishedSettings = Omit<
  SharedSettings,
  "apiUrl" | "lastLocation"
> & {
  /** Undefined keeps the stored location; null deletes it. */
  lastLocation: SharedSettings["lastLocation"] | undefined;
};

/** The widgets, and the store that they share with the car displays. */
export type WidgetService = {
  /**
   * Stores `settings` and `document`, redraws the widgets, and registers their
   * bridges with the server.
   */
  publish(settings: PublishedSettings, document: DisplayStatus): Promise<void>;
  /** True when the user has placed at least one widget. */
  hasWidgets(): Promise<boolean>;
  /** Deletes the stored settings, document and registration record. */
  clear(): Promise<void>;
};
