import type { SimulatedDevice } from "./simulatedDevice";

/** The storage key under which the dev entry keeps the simulated device. */
export const DEVICE_STORAGE_KEY = "simulated-device";

declare global {
  /** Set by a test before the page loads, in place of the default address. */
  var controlUrl: string | undefined;
  /** Set by the dev entry, so that a test can read and change the device. */
  var simulatedDevice: SimulatedDevice;
}
