import { z } from "zod";

import { loadPersistedStore } from "./persistedStore";
import { createStoreContext } from "./storeContext";

type InstallState = {
  /** Random and anonymous; the only credential of this install. */
  installId: string;
  /** Replaces `installId` with a new one. */
  reset: () => void;
};

export const { StoreProvider: InstallProvider, useStoreSelector: useInstall } =
  createStoreContext("install", async (dependencies) => {
    const { generateId } = dependencies.services;
    const store = await loadPersistedStore<InstallState>(dependencies, {
      key: "install",
      version: 1,
      schema: z.object({ installId: z.uuid() }),
      createState: (set) => ({
        installId: generateId(),
        reset: () => set({ installId: generateId() }),
      }),
    });
    // Only a change is saved, and the generated default must be stored too.
    store.setState({});
    return store;
  });
