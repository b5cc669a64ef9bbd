import { createLiveActivity } from "expo-widgets";

import { buildStateContent } from "@/dev/surfaces/activityStates";

import { createDeviceLiveActivityHost } from "./deviceLiveActivityHost";

jest.mock("expo-widgets", () => ({
  createLiveActivity: jest.fn(() => ({
    start: jest.fn(),
    getInstances: jest.fn(),
  })),
}));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

const { content } = buildStateContent("Closed");
const registration = jest.mocked(createLiveActivity).mock;
const factory = registration.results[0].value;

function createActivity(activityId = "activity-1") {
  const listeners: ((event: object) => void)[] = [];
  return {
    getId: () => activityId,
    update: jest.fn(),
    end: jest.fn(),
    getPushToken: async () => "token-1",
    addPushTokenListener: (listener: (event: object) => void) =>
      listeners.push(listener),
    emitToken: (pushToken: string) =>
      listeners.forEach((listener) => listener({ activityId, pushToken })),
  };
}

function failStart(code: string) {
  factory.start.mockImplementation(() => {
    throw Object.assign(new Error(code), { code });
  });
}

let activity = createActivity();

beforeEach(() => {
  activity = createActivity();
  factory.start.mockReset().mockReturnValue(activity);
  factory.getInstances.mockReturnValue([activity]);
});

test("the layout is registered as source text under the name that pushes use", () => {
  expect(registration.calls).toEqual([
    ["ClosureActivity", expect.stringMatching(/^function/)],
  ]);
});

test("an activity starts with its bridge's deep link and a stale date", async () => {
  await createDeviceLiveActivityHost().start(content);
  expect(factory.start).toHaveBeenCalledWith(
    content,
    "bascule://bridge/carlton-st",
    new Date(content.staleAtMs),
  );
});

test("start resolves to the activity id", async () => {
  expect(await createDeviceLiveActivityHost().start(content)).toBe(
    "activity-1",
  );
});

test("start resolves to null when Live Activities are turned off", async () => {
  failStart("ERR_LIVE_ACTIVITIES_NOT_SUPPORTED");
  expect(await createDeviceLiveActivityHost().start(content)).toBeNull();
});

test("start rejects on any other failure", async () => {
  failStart("ERR_START_LIVE_ACTIVITY");
  await expect(createDeviceLiveActivityHost().start(content)).rejects.toThrow();
});

test("an update moves the stale date", async () => {
  await createDeviceLiveActivityHost().update("activity-1", content);
  expect(activity.update).toHaveBeenCalledWith(
    content,
    new Date(content.staleAtMs),
  );
});

test("an update to an activity that was swiped away has no effect", async () => {
  factory.getInstances.mockReturnValue([]);
  await createDeviceLiveActivityHost().update("activity-1", content);
  expect(activity.update).not.toHaveBeenCalled();
});

test("end removes the activity at once", async () => {
  await createDeviceLiveActivityHost().end("activity-1");
  expect(activity.end).toHaveBeenCalledWith("immediate");
});

test("an activity that has ended has no token", async () => {
  expect(
    await createDeviceLiveActivityHost().getPushToken("activity-2"),
  ).toBeNull();
});

test("a token that arrives after the start is reported once", async () => {
  const host = createDeviceLiveActivityHost();
  const listener = jest.fn();
  factory.getInstances.mockReturnValueOnce([]);
  host.onPushToken(listener);
  await host.start(content);
  await host.listActivityIds();
  activity.emitToken("token-2");
  expect(listener.mock.calls).toEqual([
    [{ activityId: "activity-1", pushToken: "token-2" }],
  ]);
});

test("a changed token of an activity from an earlier launch is reported", () => {
  const listener = jest.fn();
  createDeviceLiveActivityHost().onPushToken(listener);
  activity.emitToken("token-2");
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a token is not reported after unsubscribing", () => {
  const listener = jest.fn();
  createDeviceLiveActivityHost().onPushToken(listener)();
  activity.emitToken("token-2");
  expect(listener).not.toHaveBeenCalled();
});
