import type { SubscriptionOptions } from "@bascule/domain/schemas/install";
import {
  DEFAULT_SUBSCRIPTION_OPTIONS,
  subscriptionSchema,
  type Subscription,
} from "@bascule/domain/subscriptions/subscription";
import { formatInstant } from "@bascule/domain/time/instants";
import { z } from "zod";

import { loadPersistedStore } from "./persistedStore";
import { createStoreContext, type StoreDependencies } from "./storeContext";

type SubscriptionsState = {
  /** The desired state, oldest first. `useInstallSync` sends it to the server. */
  subscriptions: Subscription[];
  /** Creates the subscription, or resumes a paused one with its options. */
  enableSubscription: (bridgeId: string) => void;
  pauseSubscription: (bridgeId: string) => void;
  setOptions: (bridgeId: string, options: SubscriptionOptions) => void;
  removeSubscription: (bridgeId: string) => void;
  reset: () => void;
};

function loadSubscriptionsStore(dependencies: StoreDependencies) {
  const { generateId, clock } = dependencies.services;
  return loadPersistedStore<SubscriptionsState>(dependencies, {
    key: "subscriptions",
    version: 1,
    schema: z.object({ subscriptions: z.array(subscriptionSchema) }),
    createState(set, get) {
      function updateSubscription(
        bridgeId: string,
        change: Partial<Subscription>,
      ) {
        set({
          subscriptions: get().subscriptions.map((entry) =>
            entry.bridgeId === bridgeId ? { ...entry, ...change } : entry,
          ),
        });
      }

      function enableSubscription(bridgeId: string) {
        const { subscriptions } = get();
        if (subscriptions.some((entry) => entry.bridgeId === bridgeId)) {
          updateSubscription(bridgeId, { enabled: true });
          return;
        }
        const subscription = {
          id: generateId(),
          bridgeId,
          enabled: true,
          createdAt: formatInstant(clock()),
          options: DEFAULT_SUBSCRIPTION_OPTIONS,
        };
        set({ subscriptions: [...subscriptions, subscription] });
      }

      return {
        subscriptions: [],
        enableSubscription,
        pauseSubscription: (bridgeId) =>
          updateSubscription(bridgeId, { enabled: false }),
        setOptions: (bridgeId, options) =>
          updateSubscription(bridgeId, { options }),
        removeSubscription: (bridgeId) =>
          set({
            subscriptions: get().subscriptions.filter(
              (entry) => entry.bridgeId !== bridgeId,
            ),
          }),
        reset: () => set({ subscriptions: [] }),
      };
    },
  });
}

export const {
  StoreProvider: SubscriptionsProvider,
  useStoreSelector: useSubscriptions,
} = createStoreContext("subscriptions", loadSubscriptionsStore);

export function useSubscription(bridgeId: string): Subscription | undefined {
  return useSubscriptions(({ subscriptions }) =>
    subscriptions.find((entry) => entry.bridgeId === bridgeId),
  );
}
