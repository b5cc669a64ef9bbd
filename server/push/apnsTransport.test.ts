import { SAMPLE_MESSAGES } from "@/dev/push/sampleMessages";
import { startStandInApns, type StandInApns } from "@/dev/push/standInApns";

import { createApnsTransport } from "./apnsTransport";
import type { PushTransport } from "./pushTransport";

const TOKEN = "0a1b2c3d";

let apns: StandInApns;
let transport: PushTransport;

beforeEach(async () => {
  apns = await startStandInApns();
  transport = apns.createTransport();
});
afterEach(async () => {
  await transport.close();
  await apns.stop();
});

function sendAlert() {
  return transport.send(TOKEN, SAMPLE_MESSAGES.alert);
}

test.each([
  ["alert", "test.bascule.app", "10"],
  ["background", "test.bascule.app", "5"],
  ["liveactivity", "test.bascule.app.push-type.liveactivity", "5"],
  ["widgets", "test.bascule.app.push-type.widgets", "5"],
] as const)(
  "a %s push has topic %s and priority %s",
  async (pushType, topic, priority) => {
    const message = SAMPLE_MESSAGES[pushType];
    await transport.send(TOKEN, message);

    expect(apns.deliveries).toMatchObject([
      {
        token: TOKEN,
        pushType,
        payload: message.apnsPayload,
        headers: { "apns-topic": topic, "apns-priority": priority },
      },
    ]);
  },
);

test("requests share one connection and one provider token", async () => {
  await sendAlert();
  await sendAlert();

  const [first, second] = apns.deliveries;
  expect(second?.headers.authorization).toBe(first?.headers.authorization);
  expect(apns.getConnectionCount()).toBe(1);
});

test("a provider token that another key signed is rejected", async () => {
  const otherApns = await startStandInApns();
  const { keyFile } = otherApns.configuration;
  transport = createApnsTransport({ ...apns.configuration, keyFile }, [
    apns.certificate,
  ]);
  const result = await sendAlert();
  await otherApns.stop();

  expect(result).toEqual({
    outcome: "rejected",
    reason: "InvalidProviderToken",
  });
});

test("a server with an untrusted certificate receives nothing", async () => {
  transport = createApnsTransport(apns.configuration);

  expect((await sendAlert()).outcome).toBe("transient_failure");
  expect(apns.attemptedTokens).toEqual([]);
});

test("a payload over 4096 bytes is rejected", async () => {
  const message = SAMPLE_MESSAGES.alert;
  const apnsPayload = { ...message.apnsPayload, padding: "é".repeat(2048) };

  expect(await transport.send(TOKEN, { ...message, apnsPayload })).toEqual({
    outcome: "rejected",
    reason: "PayloadTooLarge",
  });
});

test.each([
  [400, "BadCollapseId", "rejected"],
  [400, "BadDeviceToken", "rejected"],
  [400, "BadExpirationDate", "rejected"],
  [400, "BadMessageId", "rejected"],
  [400, "BadPriority", "rejected"],
  [400, "BadTopic", "rejected"],
  [400, "DeviceTokenNotForTopic", "rejected"],
  [400, "DuplicateHeaders", "rejected"],
  [400, "IdleTimeout", "transient_failure"],
  [400, "InvalidPushType", "rejected"],
  [400, "MissingDeviceToken", "rejected"],
  [400, "MissingTopic", "rejected"],
  [400, "PayloadEmpty", "rejected"],
  [400, "TopicDisallowed", "rejected"],
  [403, "BadCertificate", "rejected"],
  [403, "BadCertificateEnvironment", "rejected"],
  [403, "ExpiredProviderToken", "transient_failure"],
  [403, "Forbidden", "rejected"],
  [403, "InvalidProviderToken", "rejected"],
  [403, "MissingProviderToken", "rejected"],
  [403, "UnrelatedKeyIdInToken", "rejected"],
  [404, "BadPath", "rejected"],
  [405, "MethodNotAllowed", "rejected"],
  [410, "ExpiredToken", "invalid_token"],
  [410, "Unregistered", "invalid_token"],
  [413, "PayloadTooLarge", "rejected"],
  [429, "TooManyProviderTokenUpdates", "transient_failure"],
  [429, "TooManyRequests", "transient_failure"],
  [500, "InternalServerError", "transient_failure"],
  [503, "ServiceUnavailable", "transient_failure"],
  [503, "Shutdown", "transient_failure"],
])("%d %s is %s after one attempt", async (status, reason, outcome) => {
  apns.setFault(() => ({ status, reason }));

  expect((await sendAlert()).outcome).toBe(outcome);
  expect(apns.attemptedTokens).toEqual([TOKEN]);
});

test("an expired provider token is replaced for the next request", async () => {
  await sendAlert();
  apns.setFault(() => ({ status: 403, reason: "ExpiredProviderToken" }));
  await sendAlert();
  apns.setFault(null);
  await sendAlert();

  const [first, second] = apns.deliveries;
  expect(second?.headers.authorization).toMatch(/^bearer /);
  expect(second?.headers.authorization).not.toBe(first?.headers.authorization);
});

test.each(["reset", "hang"] as const)(
  "a %s is transient, and the next request uses a new connection",
  async (fault) => {
    apns.setFault(() => fault);
    expect((await sendAlert()).outcome).toBe("transient_failure");

    apns.setFault(null);
    expect((await sendAlert()).outcome).toBe("accepted");
    expect(apns.getConnectionCount()).toBe(2);
  },
);
