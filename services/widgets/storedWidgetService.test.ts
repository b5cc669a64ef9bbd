import {
  buildDocument,
  buildSharedSettings,
} from "@/dev/builders/displayBuilders";
import { createMemoryFiles } from "@/dev/standIns/standInWidgetService";

import { createDisplayStore } from "./displayStore";
import { createStoredWidgetService } from "./storedWidgetService";

const LOCATION = { lat: 43.1868, lng: -79.2155 };
const SETTINGS = buildSharedSettings({ lastLocation: LOCATION });
const DOCUMENT = buildDocument();

async function createPublishedService() {
  const textsByName = new Map<string, string>();
  const store = createDisplayStore(createMemoryFiles(textsByName));
  const host = {
    hasWidgets: async () => true,
    updateWidgets: jest.fn(async () => {}),
  };
  const service = createStoredWidgetService(
    "https://bascule.example",
    store,
    host,
  );
  await service.publish(SETTINGS, DOCUMENT);
  return { service, store, host, textsByName };
}

test("the stored settings have the API address", async () => {
  const { store } = await createPublishedService();
  expect(await store.settings.read()).toEqual({
    ...SETTINGS,
    apiUrl: "https://bascule.example",
  });
});

test("publishing updates the widgets", async () => {
  const { host } = await createPublishedService();
  expect(host.updateWidgets).toHaveBeenCalledTimes(1);
});

test("an older document does not replace the stored one", async () => {
  const { service, store } = await createPublishedService();
  await service.publish(SETTINGS, {
    ...DOCUMENT,
    updatedAtMs: DOCUMENT.updatedAtMs - 1,
  });
  expect(await store.document.read()).toEqual(DOCUMENT);
});

test("an older document in a new language replaces the stored one", async () => {
  const { service, store } = await createPublishedService();
  await service.publish(
    { ...SETTINGS, locale: "fr" },
    { ...buildDocument([], "fr"), updatedAtMs: 0 },
  );
  expect((await store.document.read())?.locale).toBe("fr");
});

test("an undefined location keeps the stored one", async () => {
  const { service, store } = await createPublishedService();
  await service.publish({ ...SETTINGS, lastLocation: undefined }, DOCUMENT);
  expect((await store.settings.read())?.lastLocation).toEqual(LOCATION);
});

test("a null location deletes the stored one", async () => {
  const { service, store } = await createPublishedService();
  await service.publish({ ...SETTINGS, lastLocation: null }, DOCUMENT);
  expect((await store.settings.read())?.lastLocation).toBeNull();
});

test("a new install id does not inherit the stored location", async () => {
  const { service, store } = await createPublishedService();
  await service.publish(
    { ...SETTINGS, installId: "new-id", lastLocation: undefined },
    DOCUMENT,
  );
  expect((await store.settings.read())?.lastLocation).toBeNull();
});

test("clearing leaves no file, even during a publish", async () => {
  const { service, textsByName } = await createPublishedService();
  await Promise.all([service.publish(SETTINGS, DOCUMENT), service.clear()]);
  expect([...textsByName.keys()]).toEqual([]);
});

test("a corrupt document is replaced", async () => {
  const { service, store, textsByName } = await createPublishedService();
  textsByName.set("display-status.json", "{");
  await service.publish(SETTINGS, DOCUMENT);
  expect(await store.document.read()).toEqual(DOCUMENT);
});
