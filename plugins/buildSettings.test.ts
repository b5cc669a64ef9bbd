import { parseBuildSettings } from "./buildSettings";

test("CarPlay is off by default", () => {
  expect(parseBuildSettings({}).isCarPlayEnabled).toBe(false);
});

test.each(["1", "true"])("ENABLE_CARPLAY=%s turns CarPlay on", (value) => {
  expect(parseBuildSettings({ ENABLE_CARPLAY: value }).isCarPlayEnabled).toBe(
    true,
  );
});

test("an empty variable counts as unset", () => {
  expect(parseBuildSettings({ APPLE_TEAM_ID: "" }).appleTeamId).toBeUndefined();
});

test.each([
  ["APP_BUNDLE_ID", "com.example.my-app"],
  ["APPLE_TEAM_ID", "SHORT"],
  ["EXPO_PUBLIC_API_URL", "api.example.com"],
  ["ENABLE_CARPLAY", "maybe"],
])("an invalid %s is named in the error", (name, value) => {
  expect(() => parseBuildSettings({ [name]: value })).toThrow(name);
});
