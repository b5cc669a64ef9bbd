import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import type { IncomingHttpHeaders } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { PushTransport } from "@/server/push/pushTransport";

import type { PushDelivery } from "./pushDelivery";

/** Both push services refuse a larger payload. */
export const MAX_PAYLOAD_BYTES = 4096;

export type ErrorResponse = {
  status: number;
  reason: string;
  retryAfterSec?: number;
};

/** `hang` never answers. `hang_after_delivery` delivers and never answers. */
export type PushFault =
  ErrorResponse | "hang" | "hang_after_delivery" | "reset";

export type FaultSelector = (token: string) => PushFault | null;

export type RecordedDelivery<Platform> = Extract<
  PushDelivery,
  { platform: Platform }
> & {
  headers: IncomingHttpHeaders;
  /** `performance.now()` on arrival. */
  receivedAtMs: number;
};

export type StandInPushServer<Platform> = {
  /** The variables that point a server process at this stand-in. */
  environment: Record<string, string>;
  createTransport(): PushTransport;
  /** The device token of each valid request, including those with a fault. */
  attemptedTokens: string[];
  deliveries: RecordedDelivery<Platform>[];
  /** Applies to the requests that pass validation. Null removes it. */
  setFault(selectFault: FaultSelector | null): void;
  stop(): Promise<void>;
};

/** A temporary directory for the keys that a stand-in generates. */
export function createKeyDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "bascule-push-"));
  return {
    writeFile(fileName: string, content: string | Buffer): string {
      const filePath = join(directory, fileName);
      writeFileSync(filePath, content);
      return filePath;
    },
    remove: () => rmSync(directory, { recursive: true, force: true }),
  };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Event listeners cost less than an async iterator, which a benchmark notices. */
export function readBody(stream: NodeJS.ReadableStream): Promise<string> {
  return new Promise((resolve) => {
    let body = "";
    stream.setEncoding("utf8");
    stream.on("data", (chunk) => (body += chunk));
    stream.on("end", () => resolve(body));
  });
}
