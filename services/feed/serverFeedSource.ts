import {
  feedEventSchema,
  snapshotSchema,
  type HelloMessage,
} from "@bascule/domain/schemas/feed";
import type { AxiosInstance } from "axios";
import { z } from "zod";

import { API_PATHS } from "@/config/httpClient";
import { parseJson } from "@/utils/parseJson";

import type { FeedListener, FeedSource } from "./feedSource";

const envelopeSchema = z.looseObject({ type: z.string() });
const bridgeIdentitySchema = z.object({ bridge: z.object({ id: z.string() }) });

/** Returns false when `data` may hold the change of an unidentified bridge. */
function dispatchFrame(data: unknown, listener: FeedListener): boolean {
  const envelope = envelopeSchema.safeParse(parseJson(String(data))).data;
  if (envelope === undefined) return false;
  const event = feedEventSchema.safeParse(envelope).data;
  if (event !== undefined) {
    listener.onEvent(event);
  } else if (envelope.type === "bridge.updated") {
    const identity = bridgeIdentitySchema.safeParse(envelope).data;
    if (identity === undefined) return false;
    listener.onInvalidBridge(identity.bridge.id);
  }
  return true;
}

function openSocket(url: string, installId: string, listener: FeedListener) {
  const socket = new WebSocket(url);

  function closeSocket() {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleFailure() {
    closeSocket();
    listener.onClose();
  }

  socket.onopen = () => {
    const hello: HelloMessage = { type: "hello", installId };
    socket.send(JSON.stringify(hello));
  };
  socket.onmessage = ({ data }) => {
    if (!dispatchFrame(data, listener)) handleFailure();
  };
  socket.onclose = handleFailure;
  return closeSocket;
}

export function createServerFeedSource(httpClient: AxiosInstance): FeedSource {
  const socketUrl = httpClient
    .getUri({ url: API_PATHS.feed })
    .replace(/^http/, "ws");
  return {
    async fetchSnapshot() {
      const { data, headers } = await httpClient.get(API_PATHS.snapshot);
      const serverTimeMs = Date.parse(headers.date);
      return {
        snapshot: snapshotSchema.parse(data),
        serverTimeMs: Number.isNaN(serverTimeMs) ? null : serverTimeMs,
      };
    },
    connect: (installId, listener) =>
      openSocket(socketUrl, installId, listener),
  };
}
