/**
 * Presses of the iOS Control Center button. The Android tile opens
 * bascule://nearest instead, so this source is silent there.
 */
export type NearestRequests = {
  /**
   * Calls `listener` once per press, including the press that launched the
   * app, and never for an expired one. A press is consumed when it is
   * reported, so subscribe only when navigation is ready. Returns the
   * unsubscribe function.
   */
  subscribe: (listener: () => void) => () => void;
};
