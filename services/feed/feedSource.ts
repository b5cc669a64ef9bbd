import type { FeedEvent, Snapshot } from "@bascule/domain/schemas/feed";

export type SnapshotResponse = {
  snapshot: Snapshot;
  /** From the `Date` header; null when the response has none. */
  serverTimeMs: number | null;
};

export type FeedListener = {
  onEvent: (event: FeedEvent) => void;
  /** The server sent a state for `bridgeId` that failed validation. */
  onInvalidBridge: (bridgeId: string) => void;
  /** Called at most once, and not after the caller has disconnected. */
  onClose: () => void;
};

export type FeedSource = {
  fetchSnapshot: () => Promise<SnapshotResponse>;
  /** Opens one connection. Returns the function that disconnects it. */
  connect: (installId: string, listener: FeedListener) => () => void;
};
