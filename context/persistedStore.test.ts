import { z } from "zod";

import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import type { AppServices } from "@/services/appServices";

import { loadPersistedStore } from "./persistedStore";

const STORAGE_KEY = "bascule.counter";

async function loadCounter(storedText?: string) {
  const storage = createMemoryStorage();
  if (storedText !== undefined) storage.items.set(STORAGE_KEY, storedText);
  const reportSaveFailure = jest.fn();
  const store = await loadPersistedStore(
    { services: { storage } as unknown as AppServices, reportSaveFailure },
    {
      key: "counter",
      version: 2,
      schema: z.object({ count: z.int(), step: z.int() }),
      createState: () => ({ count: 0, step: 1, isBusy: false }),
    },
  );
  return { store, storage, reportSaveFailure };
}

test("merges stored data over the defaults", async () => {
  const { store } = await loadCounter('{"state":{"count":5},"version":2}');
  expect(store.getState()).toMatchObject({ count: 5, step: 1 });
});

test.each([
  ["truncated JSON", '{"state":{"count":5'],
  ["a value of the wrong type", '{"state":{"count":"five"},"version":2}'],
  ["another version", '{"state":{"count":5},"version":1}'],
  ["no version", '{"count":5}'],
])("uses the defaults for %s", async (_name, storedText) => {
  const { store } = await loadCounter(storedText);
  expect(store.getState().count).toBe(0);
});

test("stores only the fields of the schema", async () => {
  const { store, storage } = await loadCounter();
  store.setState({ count: 3, isBusy: true });
  expect(storage.items.get(STORAGE_KEY)).toBe(
    '{"state":{"count":3,"step":1},"version":2}',
  );
});

test("does not write when no stored field changed", async () => {
  const { store, storage } = await loadCounter();
  store.setState({ count: 3 });
  store.setState({ isBusy: true });
  expect(storage.writtenKeys).toHaveLength(1);
});

test("reports a failed write and keeps the change in memory", async () => {
  const { store, storage, reportSaveFailure } = await loadCounter();
  storage.isFull = true;
  await store.setState({ count: 3 });
  expect(reportSaveFailure).toHaveBeenCalledTimes(1);
  expect(store.getState().count).toBe(3);
});

test("writes the data of a failed write with the next change", async () => {
  const { store, storage } = await loadCounter();
  storage.isFull = true;
  await store.setState({ count: 3 });
  storage.isFull = false;
  await store.setState({ isBusy: true });
  expect(storage.items.get(STORAGE_KEY)).toContain('"count":3');
});
