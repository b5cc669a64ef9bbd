import { GUIDE_IDS } from "@bascule/domain/messages/guideMessages";
import { SETTINGS_MESSAGES } from "@bascule/domain/messages/settingsMessages";
import { platformSchema } from "@bascule/domain/schemas/install";

import type { Scene, SceneSession } from "../scene";
import { waitForSheet } from "../waitForSheet";

const TOAST_DURATION_MS = 5000;

type Label =
  "language" | "navigationApp" | "units" | "clearData" | "clearConfirm";

function pressButton({ page, locale }: SceneSession, label: Label) {
  const name = SETTINGS_MESSAGES[locale][label];
  return page.getByRole("button", { name }).last().click();
}

function buildSheetScene(name: string, label: Label): Scene {
  return {
    name,
    path: "/settings",
    device: { installedNavigationApps: ["apple", "google"] },
    prepare: (session) => pressButton(session, label),
  };
}

const GUIDE_SCENES = platformSchema.options.flatMap((platform) =>
  GUIDE_IDS.map((guideId) => ({
    name: `guide-${guideId}-${platform}`,
    path: `/guide/${guideId}`,
    device: { platform },
  })),
);

export const SCENES: Scene[] = [
  { name: "settings-main", path: "/settings" },
  buildSheetScene("settings-language", "language"),
  buildSheetScene("settings-navigation-app", "navigationApp"),
  buildSheetScene("settings-units", "units"),
  buildSheetScene("settings-clear-data", "clearData"),
  {
    name: "settings-cleared-offline",
    path: "/settings",
    device: { widgetSelections: ["carlton-st"] },
    async prepare(session) {
      await pressButton(session, "clearData");
      await waitForSheet(session.page);
      await session.updateDevice({ isOnline: false });
      await pressButton(session, "clearConfirm");
      const { cleared } = SETTINGS_MESSAGES[session.locale];
      await session.page.getByText(cleared).waitFor();
      await session.page.clock.fastForward(TOAST_DURATION_MS);
    },
  },
  { name: "settings-about", path: "/about", screenHeight: 1300 },
  ...GUIDE_SCENES,
];
