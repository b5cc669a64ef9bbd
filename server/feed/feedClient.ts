import type { Writable } from "node:stream";

import { helloMessageSchema } from "@bascule/domain/schemas/feed";
import type { WebSocket } from "ws";

export const HELLO_TIMEOUT_MS = 10_000;

/** Between two heartbeats, a phone sends one pong and at most a few pings. */
export const MAX_FRAMES_PER_HEARTBEAT = 20;

/** Unsent data beyond the kernel's buffers. The initial state is about 10 KiB. */
const MAX_BUFFERED_BYTES = 256 * 1024;

const POLICY_VIOLATION_CODE = 1008;
const TEXT_FRAME = { binary: false };

function isHelloMessage(text: string): boolean {
  try {
    return helloMessageSchema.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}

/**
 * One WebSocket connection. It receives every event in order or is closed: a
 * client that missed a status would take the next heartbeat as confirming it.
 */
export class FeedClient {
  private hasReceivedHello = false;
  private isPongPending = false;
  private frameCount = 0;

  constructor(
    private readonly webSocket: WebSocket,
    private readonly tcpSocket: Writable,
    private readonly connectedAtMs: number,
    getInitialMessages: () => readonly Buffer[],
  ) {
    webSocket.on("ping", () => this.countFrame());
    webSocket.on("pong", () => {
      this.isPongPending = false;
      this.countFrame();
    });
    webSocket.on("message", (data) => {
      this.countFrame();
      if (this.hasReceivedHello || !isHelloMessage(data.toString())) {
        webSocket.close(POLICY_VIOLATION_CODE, "Expected one hello message");
        return;
      }
      this.hasReceivedHello = true;
      this.send(getInitialMessages());
    });
  }

  /** Writes `messages` in one system call. Does nothing before the hello. */
  send(messages: readonly Buffer[]): void {
    if (!this.hasReceivedHello) return;
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.webSocket.terminate();
      return;
    }
    this.tcpSocket.cork();
    for (const message of messages) this.webSocket.send(message, TEXT_FRAME);
    this.tcpSocket.uncork();
  }

  /** Disconnects a client that did not answer the previous heartbeat's ping. */
  sendHeartbeat(messages: readonly Buffer[]): void {
    if (this.isPongPending) {
      this.webSocket.terminate();
      return;
    }
    this.isPongPending = true;
    this.frameCount = 0;
    this.tcpSocket.cork();
    this.webSocket.ping();
    this.send(messages);
    this.tcpSocket.uncork();
  }

  enforceHelloTimeout(nowMs: number): void {
    if (
      !this.hasReceivedHello &&
      nowMs - this.connectedAtMs > HELLO_TIMEOUT_MS
    ) {
      this.webSocket.close(POLICY_VIOLATION_CODE, "No hello message");
    }
  }

  private countFrame(): void {
    this.frameCount += 1;
    if (this.frameCount > MAX_FRAMES_PER_HEARTBEAT) this.webSocket.terminate();
  }
}
