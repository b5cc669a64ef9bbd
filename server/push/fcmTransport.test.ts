import { readFileSync, writeFileSync } from "node:fs";

import { SAMPLE_MESSAGES } from "@/dev/push/sampleMessages";
import { startStandInFcm, type StandInFcm } from "@/dev/push/standInFcm";

import type { PushTransport } from "./pushTransport";

const TOKEN = "device:APA91-token";

let fcm: StandInFcm;
let transport: PushTransport;

beforeAll(async () => {
  fcm = await startStandInFcm();
});
afterAll(() => fcm.stop());

beforeEach(() => {
  fcm.setFault(null);
  fcm.accessTokens.clear();
  transport = fcm.createTransport();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await transport.close();
});

function sendAlert() {
  return transport.send(TOKEN, SAMPLE_MESSAGES.alert);
}

test.each([
  ["alert", "HIGH"],
  ["background", "NORMAL"],
  ["liveactivity", "NORMAL"],
] as const)("a %s push is a %s data message", async (pushType, priority) => {
  const message = SAMPLE_MESSAGES[pushType];
  await transport.send(TOKEN, message);

  expect(fcm.deliveries.at(-1)?.payload).toMatchObject({
    token: TOKEN,
    data: message.fcmData,
    android: { priority, ttl: "300s" },
  });
});

test.each([
  [400, "INVALID_ARGUMENT", "rejected"],
  [401, "THIRD_PARTY_AUTH_ERROR", "rejected"],
  [403, "SENDER_ID_MISMATCH", "rejected"],
  [404, "UNREGISTERED", "invalid_token"],
  [404, "UNSPECIFIED_ERROR", "rejected"],
  [429, "QUOTA_EXCEEDED", "transient_failure"],
  [500, "INTERNAL", "transient_failure"],
  [503, "UNAVAILABLE", "transient_failure"],
])("%d %s is %s", async (status, reason, outcome) => {
  fcm.setFault(() => ({ status, reason }));

  expect(await sendAlert()).toMatchObject({ outcome, reason });
});

test("Retry-After is reported in milliseconds", async () => {
  fcm.setFault(() => ({
    status: 503,
    reason: "UNAVAILABLE",
    retryAfterSec: 20,
  }));

  expect(await sendAlert()).toMatchObject({ retryAfterMs: 20_000 });
});

test("Retry-After delays a retry by at most 15 minutes", async () => {
  fcm.setFault(() => ({
    status: 503,
    reason: "UNAVAILABLE",
    retryAfterSec: 86_400,
  }));

  expect(await sendAlert()).toMatchObject({ retryAfterMs: 900_000 });
});

test("throttling without Retry-After waits a minute", async () => {
  fcm.setFault(() => ({ status: 429, reason: "QUOTA_EXCEEDED" }));

  expect(await sendAlert()).toMatchObject({ retryAfterMs: 60_000 });
});

test.each(["reset", "hang"] as const)("a %s is transient", async (fault) => {
  fcm.setFault(() => fault);

  expect((await sendAlert()).outcome).toBe("transient_failure");
});

test("a request that waited too long behind others is not sent", async () => {
  fcm.setFault(() => "hang");
  const results = await Promise.all(Array.from({ length: 300 }, sendAlert));

  expect(results.at(-1)).toMatchObject({ reason: "queue_timeout" });
});

describe("access token", () => {
  test("concurrent and later requests share one", async () => {
    await Promise.all([sendAlert(), sendAlert()]);
    await sendAlert();

    expect(fcm.accessTokens.size).toBe(1);
  });

  test("it is renewed before it expires", async () => {
    await sendAlert();
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 56 * 60_000);
    await sendAlert();

    expect(fcm.accessTokens.size).toBe(2);
  });

  test("a revoked one fails once and is replaced", async () => {
    await sendAlert();
    fcm.accessTokens.clear();

    expect((await sendAlert()).outcome).toBe("transient_failure");
    expect((await sendAlert()).outcome).toBe("accepted");
  });

  test("an assertion that another key signed gets none", async () => {
    const readAccount = ({ configuration }: StandInFcm) =>
      JSON.parse(readFileSync(configuration.serviceAccountFile, "utf8"));
    const otherFcm = await startStandInFcm();
    const { private_key } = readAccount(fcm);
    writeFileSync(
      otherFcm.configuration.serviceAccountFile,
      JSON.stringify({ ...readAccount(otherFcm), private_key }),
    );
    transport = otherFcm.createTransport();
    const result = await sendAlert();
    await otherFcm.stop();

    expect(result.outcome).toBe("transient_failure");
    expect(otherFcm.accessTokens.size).toBe(0);
  });
});
