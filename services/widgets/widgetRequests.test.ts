import { DAY_MS } from "@bascule/domain/time/durations";

import {
  buildDocument,
  buildSharedSettings,
} from "@/dev/builders/displayBuilders";
import {
  buildClosedBridge,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import { createMemoryFiles } from "@/dev/standIns/standInWidgetService";

import { createDisplayStore, type DisplayStore } from "./displayStore";
import { refreshDocument, syncWidgetRegistration } from "./widgetRequests";

const mockClient = { get: jest.fn(), put: jest.fn(), delete: jest.fn() };
jest.mock("axios", () => ({
  create: () => mockClient,
  isAxiosError: () => true,
}));

const SETTINGS = buildSharedSettings({
  lastLocation: { lat: 42.886, lng: -79.25 },
});
const STORED_DOCUMENT = buildDocument();
const FETCHED_DOCUMENT = buildDocument([buildClosedBridge()]);

let store: DisplayStore;

beforeEach(async () => {
  Object.values(mockClient).forEach((method) =>
    method.mockReset().mockResolvedValue({ data: FETCHED_DOCUMENT }),
  );
  store = createDisplayStore(createMemoryFiles());
  await store.settings.write(SETTINGS);
  await store.document.write(STORED_DOCUMENT);
});

describe("refreshDocument", () => {
  test("it stores the fetched document", async () => {
    await refreshDocument(store);
    expect(await store.document.read()).toEqual(FETCHED_DOCUMENT);
  });

  test("a failed request keeps the last good document", async () => {
    mockClient.get.mockRejectedValue(new Error("Network Error"));
    await refreshDocument(store);
    expect(await store.document.read()).toEqual(STORED_DOCUMENT);
  });

  test("a captive portal's page keeps the last good document", async () => {
    mockClient.get.mockResolvedValue({ data: "<html>Sign in</html>" });
    await refreshDocument(store);
    expect(await store.document.read()).toEqual(STORED_DOCUMENT);
  });

  test("a late response does not replace a newer closure with open", async () => {
    const newerDocument = buildDocument([
      buildClosedBridge({ updatedAt: getTestInstant(0.1) }),
    ]);
    mockClient.get.mockImplementation(async () => {
      await store.document.write(newerDocument);
      return { data: STORED_DOCUMENT };
    });
    await refreshDocument(store);
    expect(await store.document.read()).toEqual(newerDocument);
  });

  test("a response in the previous language is discarded", async () => {
    mockClient.get.mockImplementation(async () => {
      await store.settings.write({ ...SETTINGS, locale: "fr" });
      return { data: FETCHED_DOCUMENT };
    });
    await refreshDocument(store);
    expect(await store.document.read()).toEqual(STORED_DOCUMENT);
  });
});

describe("syncWidgetRegistration", () => {
  test("it sends only the chosen bridges and the install id", async () => {
    await syncWidgetRegistration(store, ["main-st", "nearest"], 0);
    expect(mockClient.put.mock.calls).toEqual([
      [
        "/install/widgets",
        { pushToken: null, bridgeIds: ["main-st"] },
        { headers: { Authorization: `Bearer ${SETTINGS.installId}` } },
      ],
    ]);
  });

  test("a phone that never had a registration sends nothing", async () => {
    await syncWidgetRegistration(store, [], 0);
    expect(mockClient.delete).not.toHaveBeenCalled();
  });

  test.each([
    [DAY_MS, 1],
    [DAY_MS + 1, 2],
  ])(
    "after %d ms an unchanged registration has been sent %d times",
    async (elapsedMs, requestCount) => {
      await syncWidgetRegistration(store, ["main-st"], 0);
      await syncWidgetRegistration(store, ["main-st"], elapsedMs);
      expect(mockClient.put).toHaveBeenCalledTimes(requestCount);
    },
  );

  test("a refused registration is retried", async () => {
    mockClient.put.mockRejectedValueOnce(new Error("install_not_found"));
    await syncWidgetRegistration(store, ["main-st"], 0);
    await syncWidgetRegistration(store, ["main-st"], 0);
    expect(mockClient.put).toHaveBeenCalledTimes(2);
  });

  test("a new install id registers again", async () => {
    await syncWidgetRegistration(store, ["main-st"], 0);
    await store.settings.write({ ...SETTINGS, installId: "new-id" });
    await syncWidgetRegistration(store, ["main-st"], 0);
    expect(mockClient.put).toHaveBeenCalledTimes(2);
  });

  test("removing the last widget deletes the registration once", async () => {
    await syncWidgetRegistration(store, ["main-st"], 0);
    await syncWidgetRegistration(store, [], 0);
    await syncWidgetRegistration(store, [], 0);
    expect(mockClient.delete).toHaveBeenCalledTimes(1);
  });
});
