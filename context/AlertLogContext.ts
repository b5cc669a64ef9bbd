import { alertSchema, type BridgeAlert } from "@bascule/domain/schemas/alert";
import { mergeAlerts } from "@bascule/domain/subscriptions/alertHistory";
import { z } from "zod";

import { loadPersistedStore } from "./persistedStore";
import { createStoreContext } from "./storeContext";

type AlertLogState = {
  /** Newest first. */
  alerts: BridgeAlert[];
  /** Also drops the alerts that are over 7 days old at `nowMs`. */
  addAlerts: (alerts: BridgeAlert[], nowMs: number) => void;
  reset: () => void;
};

export const {
  StoreProvider: AlertLogProvider,
  useStoreSelector: useAlertLog,
} = createStoreContext("alert log", (dependencies) =>
  loadPersistedStore<AlertLogState>(dependencies, {
    key: "alertLog",
    version: 1,
    schema: z.object({ alerts: z.array(alertSchema) }),
    createState: (set, get) => ({
      alerts: [],
      addAlerts: (alerts, nowMs) =>
        set({ alerts: mergeAlerts(get().alerts, alerts, nowMs) }),
      reset: () => set({ alerts: [] }),
    }),
  }),
);
