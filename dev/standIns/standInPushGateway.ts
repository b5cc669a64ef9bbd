import type { InstallApi } from "@/services/push/installApi";
import {
  createPushGateway,
  type PushGateway,
} from "@/services/push/pushGateway";

import type { SimulatedDevice } from "./simulatedDevice";
import { createStandInLiveActivityHost } from "./standInLiveActivityHost";
import { createStandInNotificationHost } from "./standInNotificationHost";

/**
 * The gateway of a simulated device, with a random token. `deliverPush` and
 * `emitAlert` make it emit alerts; `createStandInInstallApi` records its calls.
 */
export function createStandInPushGateway(
  device: SimulatedDevice,
  installApi: InstallApi,
): PushGateway {
  return createPushGateway(
    createStandInNotificationHost(device),
    createStandInLiveActivityHost(device),
    installApi,
  );
}
