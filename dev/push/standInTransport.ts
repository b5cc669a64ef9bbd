import type { DevicePlatform } from "@bascule/domain/schemas/install";

import { buildFcmMessage } from "@/server/push/fcmMessage";
import type {
  PushTransport,
  PushTransports,
} from "@/server/push/pushTransport";

import type { PushDelivery } from "./pushDelivery";

type DeliveryListener = (delivery: PushDelivery) => void;

function createStandInTransport(
  platform: DevicePlatform,
  onDelivery: DeliveryListener,
): PushTransport {
  return {
    async send(token, message) {
      const payload =
        platform === "ios"
          ? message.apnsPayload
          : buildFcmMessage(token, message);
      onDelivery({
        platform,
        token,
        pushType: message.pushType,
        // A device receives the payload after JSON serialisation.
        payload: JSON.parse(JSON.stringify(payload)),
      });
      return { outcome: "accepted" };
    },
    async close() {},
  };
}

/** Transports that accept every push and pass its payload to `onDelivery`. */
export function createStandInTransports(
  onDelivery: DeliveryListener,
): PushTransports {
  return {
    ios: createStandInTransport("ios", onDelivery),
    android: createStandInTransport("android", onDelivery),
  };
}
