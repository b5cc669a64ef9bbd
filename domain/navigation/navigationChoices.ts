import type { NavAppPreference } from "../schemas/preferences";
import type { NavigationApp } from "./navigationUrls";

/** One row of the Navigate sheet. */
export type NavigationChoice = {
  app: NavigationApp | "system";
  isDefault: boolean;
  /** The default app, when it is not installed and this choice replaces it. */
  missingApp: NavigationApp | null;
};

/**
 * The installed apps, with the default first. The system's maps app replaces a
 * missing default, and is the only choice when no known app is installed.
 */
export function listNavigationChoices(
  installedApps: readonly NavigationApp[],
  preference: NavAppPreference,
): NavigationChoice[] {
  const listOthers = (excludedApp: NavigationChoice["app"] | null) =>
    installedApps
      .filter((app) => app !== excludedApp)
      .map((app) => ({ app, isDefault: false, missingApp: null }));

  if (preference === "ask") {
    return installedApps.length > 0
      ? listOthers(null)
      : [{ app: "system", isDefault: false, missingApp: null }];
  }
  if (installedApps.includes(preference)) {
    return [
      { app: preference, isDefault: true, missingApp: null },
      ...listOthers(preference),
    ];
  }
  // Apple Maps is the system's maps app wherever it exists.
  const systemApp = installedApps.includes("apple") ? "apple" : "system";
  return [
    { app: systemApp, isDefault: true, missingApp: preference },
    ...listOthers(systemApp),
  ];
}
