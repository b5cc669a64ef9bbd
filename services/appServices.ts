import type { Clock } from "@bascule/domain/time/instants";
import type { ComponentType } from "react";

import type { DisplaySettings } from "./displaySettings/displaySettings";
import type { FeedSource } from "./feed/feedSource";
import type { LocationService } from "./location/locationService";
import type { MapCanvas } from "./map/mapCanvas";
import type { NavigationApps } from "./navigationApps/navigationApps";
import type { NearestRequests } from "./nearestRequests/nearestRequests";
import type { Observable } from "./observable";
import type { PushGateway } from "./push/pushGateway";
import type { TimePickerProps } from "./timePicker/timePicker";
import type { WidgetService } from "./widgets/widgetService";

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Everything that the app needs from the phone and the server. */
export type AppServices = {
  appVersion: string;
  /** The device's clock. Ages and countdowns use `useNowMs` instead. */
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  storage: KeyValueStorage;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  displaySettings: DisplaySettings;
  feedSource: FeedSource;
  location: LocationService;
  playHaptic: () => void;
  openSystemSettings: () => void;
  hideSplashScreen: () => void;
  pushGateway: PushGateway;
  nearestRequests: NearestRequests;
  navigationApps: NavigationApps;
  MapCanvas: MapCanvas;
  TimePicker: ComponentType<TimePickerProps>;
  widgets: WidgetService;
};
