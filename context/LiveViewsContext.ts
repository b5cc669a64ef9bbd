import type { ActivityContent } from "@bascule/domain/activity/activityContent";
import { MAX_ACTIVITY_COUNT } from "@bascule/domain/activity/activityLimits";
import { instantSchema } from "@bascule/domain/schemas/common";
import { formatInstant } from "@bascule/domain/time/instants";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { PushGateway } from "@/services/push/pushGateway";
import { createOperationQueue } from "@/utils/createOperationQueue";

import { loadPersistedStore } from "./persistedStore";
import { createStoreContext } from "./storeContext";

/** A running activity. The system lists only ids, so the app stores the rest. */
const liveViewSchema = z.object({
  activityId: z.string(),
  bridgeId: z.string(),
  startedAt: instantSchema,
  pushToken: z.string().nullable(),
});
export type LiveView = z.infer<typeof liveViewSchema>;

type StartResult = "started" | "limit_reached" | "disabled";

type LiveViewsState = {
  liveViews: LiveView[];
  startLiveView: (
    content: ActivityContent,
    nowMs: number,
  ) => Promise<StartResult>;
  endLiveView: (activityId: string) => Promise<void>;
  endLiveViews: () => Promise<void>;
  /** Forgets the activities that the system has removed, and ends unknown ones. */
  reconcileLiveViews: () => Promise<void>;
  setToken: (activityId: string, pushToken: string) => void;
};

function createLiveViewsState(
  gateway: PushGateway,
  set: StoreApi<LiveViewsState>["setState"],
  get: StoreApi<LiveViewsState>["getState"],
): LiveViewsState {
  // Otherwise a reconciliation could end an activity that is not yet stored.
  const enqueueOperation = createOperationQueue();

  function keepLiveViews(isKept: (liveView: LiveView) => boolean) {
    const { liveViews } = get();
    if (!liveViews.every(isKept)) set({ liveViews: liveViews.filter(isKept) });
  }

  async function reconcileLiveViews() {
    const runningIds = await gateway.listActivityIds();
    keepLiveViews(({ activityId }) => runningIds.includes(activityId));
    const storedIds = get().liveViews.map(({ activityId }) => activityId);
    const unknownIds = runningIds.filter((id) => !storedIds.includes(id));
    await Promise.all(unknownIds.map((id) => gateway.endActivity(id)));
  }

  async function startLiveView(
    content: ActivityContent,
    nowMs: number,
  ): Promise<StartResult> {
    await reconcileLiveViews();
    const { bridgeId } = content;
    const { liveViews } = get();
    if (liveViews.some((view) => view.bridgeId === bridgeId)) return "started";
    if (liveViews.length >= MAX_ACTIVITY_COUNT) return "limit_reached";
    const activityId = await gateway.startActivity(content);
    if (activityId === null) return "disabled";
    const startedAt = formatInstant(nowMs);
    const liveView = { activityId, bridgeId, startedAt, pushToken: null };
    set({ liveViews: [...get().liveViews, liveView] });
    return "started";
  }

  return {
    liveViews: [],
    startLiveView: (content, nowMs) =>
      enqueueOperation(() => startLiveView(content, nowMs)),
    endLiveView: (activityId) =>
      enqueueOperation(async () => {
        await gateway.endActivity(activityId);
        keepLiveViews((view) => view.activityId !== activityId);
      }),
    endLiveViews: () =>
      enqueueOperation(() => {
        set({ liveViews: [] });
        return reconcileLiveViews();
      }),
    reconcileLiveViews: () => enqueueOperation(reconcileLiveViews),
    setToken(activityId, pushToken) {
      const isOutdated = (view: LiveView) =>
        view.activityId === activityId && view.pushToken !== pushToken;
      const { liveViews } = get();
      if (!liveViews.some(isOutdated)) return;
      set({
        liveViews: liveViews.map((view) =>
          isOutdated(view) ? { ...view, pushToken } : view,
        ),
      });
    },
  };
}

export const {
  StoreProvider: LiveViewsProvider,
  useStoreSelector: useLiveViews,
} = createStoreContext("live views", (dependencies) =>
  loadPersistedStore<LiveViewsState>(dependencies, {
    key: "liveViews",
    version: 1,
    schema: z.object({ liveViews: z.array(liveViewSchema) }),
    createState: (set, get) =>
      createLiveViewsState(dependencies.services.pushGateway, set, get),
  }),
);
