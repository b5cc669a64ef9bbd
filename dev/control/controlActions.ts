import type { SeawayFault } from "../seaway/standInSeaway";
import type { DeviceState } from "../standIns/simulatedDevice";

/** The page texts that the control page can give a bridge, by button label. */
export const STATUS_TEXTS: Record<string, string> = {
  Open: "Available",
  "Raising soon": "Available (Raising Soon)",
  Raising: "Unavailable (Raising)",
  Lowering: "Unavailable (Lowering)",
  Maintenance: "Unavailable (Work in Progress)",
  "No data": "Data unavailable",
};

export const SEAWAY_FAULTS: Record<string, SeawayFault | null> = {
  Healthy: null,
  Hanging: "hang",
  "Status 500": "error",
  Truncated: "truncated",
  "Maintenance page": "maintenance_page",
};

type DeviceChoices = Record<string, Partial<DeviceState>>;

/** The simulated phone's settings: for each, the changes that a button applies. */
export const DEVICE_SETTINGS: Record<string, DeviceChoices> = {
  Network: { Online: { isOnline: true }, Offline: { isOnline: false } },
  Notifications: {
    "Not asked": { notificationPermission: "undetermined" },
    Allowed: { notificationPermission: "granted" },
    Denied: { notificationPermission: "denied" },
  },
  Location: {
    "Not asked": { locationPermission: "undetermined" },
    Allowed: { locationPermission: "granted" },
    Denied: { locationPermission: "denied" },
  },
  "Live Activities": {
    On: { areLiveActivitiesEnabled: true },
    Off: { areLiveActivitiesEnabled: false },
  },
  Waze: {
    Installed: { installedNavigationApps: ["apple", "google", "waze"] },
    "Not installed": { installedNavigationApps: ["apple", "google"] },
  },
  "Text size": { "100%": { fontScale: 1 }, "200%": { fontScale: 2 } },
  Widgets: {
    None: { widgetSelections: [] },
    "Clarence St and Nearest": { widgetSelections: ["clarence-st", "nearest"] },
  },
};
