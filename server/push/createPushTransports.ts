import { createApnsTransport } from "./apnsTransport";
import { createFcmTransport } from "./fcmTransport";
import type { PushConfiguration } from "./pushConfiguration";
import type { PushTransports } from "./pushTransport";

/** Throws when a configured key file is missing or invalid. */
export function createPushTransports({
  apns,
  fcm,
}: PushConfiguration): PushTransports {
  return {
    ios: apns && createApnsTransport(apns),
    android: fcm && createFcmTransport(fcm),
  };
}
