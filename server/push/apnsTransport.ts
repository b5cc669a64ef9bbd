import { readFileSync } from "node:fs";

import { SECOND_MS } from "@bascule/domain/time/durations";
import {
  Notification,
  Provider,
  type ProviderOptions,
  type ResponseFailure,
} from "@parse/node-apn";

import type { ApnsConfiguration } from "./pushConfiguration";
import {
  PUSH_TIMEOUT_MS,
  type PushMessage,
  type PushResult,
  type PushTransport,
  type PushType,
} from "./pushTransport";

const TOPIC_SUFFIXES: Record<PushType, string> = {
  alert: "",
  background: "",
  liveactivity: ".push-type.liveactivity",
  widgets: ".push-type.widgets",
};

const PRIORITIES = { high: 10, normal: 5 };

function buildNotification(
  message: PushMessage,
  bundleId: string,
): Notification {
  const expiresAtMs = message.createdAtMs + message.timeToLiveMs;
  return new Notification({
    topic: bundleId + TOPIC_SUFFIXES[message.pushType],
    pushType: message.pushType,
    priority: PRIORITIES[message.priority],
    expiry: Math.floor(expiresAtMs / SECOND_MS),
    collapseId: message.collapseId,
    rawPayload: message.apnsPayload,
  });
}

function classifyFailure({ status, response }: ResponseFailure): PushResult {
  // node-apn omits `response` for network errors, for status 500 and for an
  // expired provider token, which it replaces before the next request.
  if (status === undefined || response === undefined) {
    const reason = status === undefined ? "no_response" : `status_${status}`;
    return { outcome: "transient_failure", reason, retryAfterMs: 0 };
  }
  const { reason } = response;
  // `BadDeviceToken` also results from a wrong APNS_ADDRESS, so only 410
  // proves that a token is invalid.
  if (status === 410) return { outcome: "invalid_token", reason };
  if (status === 429 || status >= 500 || reason === "IdleTimeout") {
    return { outcome: "transient_failure", reason, retryAfterMs: 0 };
  }
  return { outcome: "rejected", reason };
}

/** `trustedCertificates` replaces the root certificates of Node. */
export function createApnsTransport(
  { host, port, keyFile, keyId, teamId, bundleId }: ApnsConfiguration,
  trustedCertificates?: string[],
): PushTransport {
  const options: ProviderOptions = {
    token: { key: readFileSync(keyFile), keyId, teamId },
    address: host,
    port,
    ca: trustedCertificates,
    requestTimeout: PUSH_TIMEOUT_MS,
    // The library would retry without checking that the alert is still true.
    connectionRetryLimit: 0,
  };
  let currentProvider = new Provider(options);

  /** node-apn would keep using a connection that has stopped answering. */
  function replaceProvider(failedProvider: Provider): void {
    if (failedProvider !== currentProvider) return;
    currentProvider = new Provider(options);
    void failedProvider.shutdown();
  }

  return {
    async send(token, message) {
      const provider = currentProvider;
      const notification = buildNotification(message, bundleId);
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return { outcome: "accepted" };
      if (failure.status === undefined) replaceProvider(provider);
      return classifyFailure(failure);
    },
    async close() {
      await currentProvider.shutdown();
    },
  };
}
