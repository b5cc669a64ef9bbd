import { z } from "zod";

import { loadPersistedStore } from "./persistedStore";
import { createStoreContext } from "./storeContext";

type FollowsState = {
  /** In the order in which they were followed. */
  bridgeIds: string[];
  toggleFollow: (bridgeId: string) => void;
  reset: () => void;
};

export const {
  StoreProvider: FollowsProvider,
  useStoreSelector: useFollows,
  useStoreApi: useFollowsStore,
} = createStoreContext("follows", (dependencies) =>
  loadPersistedStore<FollowsState>(dependencies, {
    key: "follows",
    version: 1,
    schema: z.object({ bridgeIds: z.array(z.string()) }),
    createState: (set) => ({
      bridgeIds: [],
      toggleFollow: (bridgeId) =>
        set(({ bridgeIds }) => ({
          bridgeIds: bridgeIds.includes(bridgeId)
            ? bridgeIds.filter((followedId) => followedId !== bridgeId)
            : [...bridgeIds, bridgeId],
        })),
      reset: () => set({ bridgeIds: [] }),
    }),
  }),
);
