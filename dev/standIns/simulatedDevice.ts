import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { Coordinates } from "@bascule/domain/schemas/common";
import type { DevicePlatform } from "@bascule/domain/schemas/install";
import { createStore, type StoreApi } from "zustand/vanilla";

type PromptAnswer = "granted" | "denied";
type PermissionState = "undetermined" | PromptAnswer;

export type SimulatedActivity = {
  activityId: string;
  pushToken: string | null;
  /** The JSON text of the content, as in ActivityKit's `content-state.props`. */
  props: string;
  staleAtMs: number | null;
  /** Set once the activity has ended: the time at which it leaves the screen. */
  dismissAtMs: number | null;
};

export type SimulatedNotification = {
  title: string;
  body: string;
  alert: BridgeAlert;
};

/** The operating system of the phone, as the stand-in services see it. */
export type DeviceState = {
  platform: DevicePlatform;
  isOnline: boolean;
  languageCodes: string[];
  uses24HourClock: boolean;
  fontScale: number;
  notificationPermission: PermissionState;
  notificationPromptAnswer: PromptAnswer;
  locationPermission: PermissionState;
  locationPromptAnswer: PromptAnswer;
  position: Coordinates | null;
  installedNavigationApps: ("apple" | "google" | "waze")[];
  areLiveActivitiesEnabled: boolean;
  pushToken: string | null;
  /** The time of an unhandled press of the Control Center button. */
  nearestRequestedAtMs: number | null;
  /** The alert whose notification was tapped and is not yet handled. */
  tappedAlert: BridgeAlert | null;
  /** The `bridgeId` of each installed single-bridge widget, or "nearest". */
  widgetSelections: string[];
  activities: SimulatedActivity[];
  notifications: SimulatedNotification[];
  permissionPrompts: ("location" | "notifications")[];
  /** Includes "app-settings:" for each visit to the system settings. */
  openedUrls: string[];
  hapticCount: number;
};

export type SimulatedDevice = StoreApi<DeviceState>;

const DEFAULT_DEVICE_STATE: DeviceState = {
  platform: "ios",
  isOnline: true,
  languageCodes: ["en"],
  uses24HourClock: true,
  fontScale: 1,
  notificationPermission: "undetermined",
  notificationPromptAnswer: "granted",
  locationPermission: "undetermined",
  locationPromptAnswer: "granted",
  position: { lat: 43.1868, lng: -79.2155 },
  installedNavigationApps: ["apple", "google", "waze"],
  areLiveActivitiesEnabled: true,
  pushToken: null,
  nearestRequestedAtMs: null,
  tappedAlert: null,
  widgetSelections: [],
  activities: [],
  notifications: [],
  permissionPrompts: [],
  openedUrls: [],
  hapticCount: 0,
};

export function createSimulatedDevice(
  overrides: Partial<DeviceState> = {},
): SimulatedDevice {
  return createStore(() => ({ ...DEFAULT_DEVICE_STATE, ...overrides }));
}
