import type { Locale } from "@bascule/domain/schemas/common";

import type { ScriptedServer, ServerScript } from "@/dev/feed/scriptedServer";
import type { DeviceState } from "@/dev/standIns/simulatedDevice";
import type { Phone } from "@/e2e/support/phone";

export type SceneSession = Phone & { locale: Locale; server: ScriptedServer };

/** One state of one screen. The phone's clock starts at `TEST_NOW_MS`. */
export type Scene = Partial<ServerScript> & {
  name: string;
  /** The deep link at which the app starts. Defaults to "/". */
  path?: string;
  device?: Partial<DeviceState>;
  /** Values that the app finds in its storage, by storage key. */
  storage?: Record<string, unknown>;
  /** A taller screen, to show the whole of a scrolling page. */
  screenHeight?: number;
  /** The user's actions between the launch and the screenshot. */
  prepare?: (session: SceneSession) => Promise<void>;
};
