import { z } from "zod";
import { persist, type PersistStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import { parseJson } from "@/utils/parseJson";

import type { StoreDependencies } from "./storeContext";

const STORAGE_KEY_PREFIX = "bascule.";

const storedValueSchema = z.object({ state: z.unknown(), version: z.int() });

export type PersistedStoreOptions<State> = {
  key: string;
  /** Data of another version is discarded, unless `migrate` converts it. */
  version: number;
  migrate?: (storedData: unknown, storedVersion: number) => unknown;
  /** The fields of `State` that are stored. Invalid data is discarded. */
  schema: z.ZodObject;
  /** Returns the default data and the actions. */
  createState: (
    set: StoreApi<State>["setState"],
    get: StoreApi<State>["getState"],
  ) => State;
};

/** Storage that never rejects, and that skips a write of unchanged data. */
function createSafeStorage({
  services: { storage },
  reportSaveFailure,
}: StoreDependencies): PersistStorage<unknown> {
  let storedText: string | null = null;
  return {
    async getItem(key) {
      storedText = await storage.getItem(key).catch(() => null);
      return (
        storedValueSchema.safeParse(parseJson(storedText ?? "")).data ?? null
      );
    },
    async setItem(key, value) {
      const text = JSON.stringify(value);
      if (text === storedText) return;
      storedText = text;
      await storage.setItem(key, text).catch(() => {
        storedText = null;
        reportSaveFailure();
      });
    },
    removeItem: (key) => storage.removeItem(key),
  };
}

/** Resolves with a store that holds its stored data and saves each change. */
export async function loadPersistedStore<State extends object>(
  dependencies: StoreDependencies,
  {
    key,
    version,
    migrate = () => undefined,
    schema,
    createState,
  }: PersistedStoreOptions<State>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist<State, [], [], unknown>((set, get) => createState(set, get), {
      name: STORAGE_KEY_PREFIX + key,
      version,
      migrate,
      storage: createSafeStorage(dependencies),
      skipHydration: true,
      partialize: (state) =>
        Object.fromEntries(
          Object.entries(state).filter(([field]) => field in schema.shape),
        ),
      merge: (storedData, defaultState) => ({
        ...defaultState,
        ...schema.partial().safeParse(storedData).data,
      }),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
