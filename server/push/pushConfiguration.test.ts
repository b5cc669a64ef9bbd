import { createPushTransports } from "./createPushTransports";
import { parsePushConfiguration } from "./pushConfiguration";

const APNS_VARIABLES = {
  APNS_ADDRESS: "127.0.0.1:2197",
  APNS_KEY_FILE: "missing.p8",
  APNS_KEY_ID: "KEY4567890",
  APNS_TEAM_ID: "TEAM567890",
  APNS_BUNDLE_ID: "test.bascule.app",
};

test("without credentials there is no transport", () => {
  const configuration = parsePushConfiguration({ APNS_ADDRESS: "" });
  expect(createPushTransports(configuration)).toEqual({
    ios: null,
    android: null,
  });
});

test("APNS_ADDRESS gives the host and the port", () => {
  expect(parsePushConfiguration(APNS_VARIABLES).apns).toMatchObject({
    host: "127.0.0.1",
    port: 2197,
  });
});

test("APNS_ADDRESS with an invalid port is refused by name", () => {
  const environment = { ...APNS_VARIABLES, APNS_ADDRESS: "127.0.0.1:70000" };
  expect(() => parsePushConfiguration(environment)).toThrow("APNS_ADDRESS");
});

test.each(Object.keys(APNS_VARIABLES))("the APNs group needs %s", (name) => {
  const environment = { ...APNS_VARIABLES, [name]: undefined };
  expect(() => parsePushConfiguration(environment)).toThrow(name);
});

test("the FCM group needs FCM_BASE_URL", () => {
  const environment = { FCM_SERVICE_ACCOUNT_FILE: "account.json" };
  expect(() => parsePushConfiguration(environment)).toThrow("FCM_BASE_URL");
});

test("a missing key file fails at start-up", () => {
  const configuration = parsePushConfiguration(APNS_VARIABLES);
  expect(() => createPushTransports(configuration)).toThrow("missing.p8");
});
