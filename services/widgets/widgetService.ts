import type { DisplaySettings } from "@bascule/domain/displayStatus/displaySettings";
import type { DisplayStatus } from "@bascule/domain/displayStatus/displayStatusSchema";

/** The widgets, and the store that they share with the car displays. */
export type WidgetService = {
  /**
   * Stores `settings` and `document`, redraws the widgets, and registers their
   * bridges with the server.
   */
  publish(settings: DisplaySettings, document: DisplayStatus): Promise<void>;
  /** True when the user has placed at least one widget. */
  hasWidgets(): Promise<boolean>;
  /** Deletes the stored settings, document and registration record. */
  clear(): Promise<void>;
};
