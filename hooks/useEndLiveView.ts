import { LIVE_VIEW_MESSAGES } from "@bascule/domain/messages/liveViewMessages";

import { useLiveViews } from "@/context/LiveViewsContext";

import { useMessages } from "./useMessages";
import { useToast } from "./useToast";

/** Returns the function that ends a live view, and shows a failure to do so. */
export function useEndLiveView(): (activityId: string) => Promise<void> {
  const end = useLiveViews((state) => state.end);
  const { endFailed } = useMessages(LIVE_VIEW_MESSAGES);
  const toast = useToast();
  return (activityId) =>
    end(activityId).catch(() => toast.showError(endFailed));
}
