import { createHttpClient } from "@/config/httpClient";
import {
  buildBridge,
  buildSnapshot,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { createServerFeedSource } from "./serverFeedSource";

const API_URL = "https://bascule.invalid/api";

function openConnection() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: () => {},
    onclose: () => {},
    onmessage: (_event: { data: string }) => {},
  };
  const createSocket = jest.fn(() => socket);
  globalThis.WebSocket = createSocket as unknown as typeof WebSocket;
  const listener = {
    onEvent: jest.fn(),
    onInvalidBridge: jest.fn(),
    onClose: jest.fn(),
  };
  const disconnect = createServerFeedSource(createHttpClient(API_URL)).connect(
    "install-id",
    listener,
  );
  const receiveMessage = (message: unknown) =>
    socket.onmessage({ data: JSON.stringify(message) });
  return { socket, createSocket, listener, disconnect, receiveMessage };
}

function fetchSnapshot(data: unknown, headers = {}) {
  const httpClient = createHttpClient(API_URL);
  jest.spyOn(httpClient, "get").mockResolvedValue({ data, headers });
  return createServerFeedSource(httpClient).fetchSnapshot();
}

describe("a connection", () => {
  test("uses the secure socket address of the API", () => {
    expect(openConnection().createSocket).toHaveBeenCalledWith(
      "wss://bascule.invalid/api/feed",
    );
  });

  test("says hello with only the install id", () => {
    const { socket } = openConnection();
    socket.onopen();
    expect(socket.send.mock.calls).toEqual([
      ['{"type":"hello","installId":"install-id"}'],
    ]);
  });

  test("delivers an event without its unknown fields", () => {
    const { listener, receiveMessage } = openConnection();
    const event = { type: "bridge.updated", bridge: buildBridge() };
    receiveMessage({ ...event, addedField: 1 });
    expect(listener.onEvent).toHaveBeenCalledWith(event);
  });

  test("ignores an unknown event type", () => {
    const { listener, receiveMessage } = openConnection();
    receiveMessage({ type: "lock.updated" });
    expect(listener.onEvent).not.toHaveBeenCalled();
    expect(listener.onClose).not.toHaveBeenCalled();
  });

  test("reports the bridge of an invalid state", () => {
    const { listener, receiveMessage } = openConnection();
    const bridge = { ...buildBridge(), status: "flooded" };
    receiveMessage({ type: "bridge.updated", bridge });
    expect(listener.onInvalidBridge).toHaveBeenCalledWith("carlton-st");
  });

  test.each(['{"type":"bridge.upd', '{"type":"bridge.updated"}'])(
    "closes on the frame %s, which may hide a change",
    (data) => {
      const { socket, listener } = openConnection();
      socket.onmessage({ data });
      expect(listener.onClose).toHaveBeenCalledTimes(1);
    },
  );

  test("stops listening when it is disconnected", () => {
    const { socket, disconnect } = openConnection();
    disconnect();
    expect(socket).toMatchObject({ onmessage: null, onclose: null });
  });
});

describe("a snapshot request", () => {
  test("takes the server's time from the Date header", async () => {
    const date = new Date(TEST_NOW_MS).toUTCString();
    const response = await fetchSnapshot(buildSnapshot(), { date });
    expect(response.serverTimeMs).toBe(TEST_NOW_MS);
  });

  test("has no server time without that header", async () => {
    expect((await fetchSnapshot(buildSnapshot())).serverTimeMs).toBeNull();
  });

  test("rejects the page of a captive portal", async () => {
    await expect(fetchSnapshot("<html>Sign in</html>")).rejects.toThrow();
  });
});
