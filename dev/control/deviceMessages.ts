import type { PushDelivery } from "../push/pushDelivery";
import type { DeviceState } from "../standIns/simulatedDevice";

/** What the control server sends to a simulated device. It replies with its `DeviceState`. */
export type DeviceCommand =
  | { type: "push"; delivery: PushDelivery }
  | { type: "update"; changes: Partial<DeviceState> };
