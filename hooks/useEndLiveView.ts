import { LIVE_VIEW_MESSAGES } from "@bascule/domain/messages/liveViewMessages";

import { useLiveViews } from "@/context/LiveViewsContext";

import { useMessages } from "./useMessages";
import { useToast } from "./useToast";

/** Returns the function that ends a live view, and shows a failure to do so. */
export function useEndLiveView(): (activityId: string) => Promise<void> {
  const endLiveView = useLiveViews((state) => state.endLiveView);
  const { endFailed } = useMessages(LIVE_VIEW_MESSAGES);
  const toast = useToast();
  return (activityId) =>
    endLiveView(activityId).catch(() => toast.showError(endFailed));
}
