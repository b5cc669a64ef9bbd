import { Agent as HttpAgent } from "node:http";
import { Agent as HttpsAgent } from "node:https";

import { MINUTE_MS } from "@bascule/domain/time/durations";
import axios, { isAxiosError, type AxiosResponse } from "axios";
import pLimit from "p-limit";
import { z } from "zod";

import { getRetryAfterMs } from "../http/retryAfter";
import { createAccessTokenCache, readServiceAccount } from "./fcmAccessToken";
import { buildFcmMessage } from "./fcmMessage";
import type { FcmConfiguration } from "./pushConfiguration";
import {
  PUSH_TIMEOUT_MS,
  type PushResult,
  type PushTransport,
} from "./pushTransport";

/** FCM takes one request per device, so concurrency sets the throughput. */
const MAX_CONCURRENT_REQUESTS = 100;

/** The delay after status 429 without a `Retry-After` header. */
const DEFAULT_THROTTLE_DELAY_MS = MINUTE_MS;

const QUEUE_TIMEOUT_RESULT: PushResult = {
  outcome: "transient_failure",
  reason: "queue_timeout",
  retryAfterMs: 0,
};

const errorBodySchema = z.object({
  error: z.object({
    details: z.array(
      z.object({ "@type": z.string(), errorCode: z.string().optional() }),
    ),
  }),
});

function getErrorCode({ data, status }: AxiosResponse): string {
  const details = errorBodySchema.safeParse(data).data?.error.details;
  const detail = details?.find((item) => item["@type"].endsWith("FcmError"));
  return detail?.errorCode ?? `status_${status}`;
}

function classifyResponse(response: AxiosResponse): PushResult {
  const { status } = response;
  if (status === 200) return { outcome: "accepted" };
  const reason = getErrorCode(response);
  if (reason === "UNREGISTERED") return { outcome: "invalid_token", reason };
  const isAccessTokenRefused =
    status === 401 && reason !== "THIRD_PARTY_AUTH_ERROR";
  if (isAccessTokenRefused || status === 429 || status >= 500) {
    const defaultDelayMs = status === 429 ? DEFAULT_THROTTLE_DELAY_MS : 0;
    const retryAfterMs =
      getRetryAfterMs(response, Date.now()) || defaultDelayMs;
    return { outcome: "transient_failure", reason, retryAfterMs };
  }
  return { outcome: "rejected", reason };
}

/** An axios error holds the request, so only its code may reach a log. */
function classifyError(error: unknown): PushResult {
  const reason = (isAxiosError(error) && error.code) || "no_response";
  return { outcome: "transient_failure", reason, retryAfterMs: 0 };
}

export function createFcmTransport({
  serviceAccountFile,
  baseUrl,
}: FcmConfiguration): PushTransport {
  const account = readServiceAccount(serviceAccountFile);
  const accessTokens = createAccessTokenCache(account);
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const httpAgent = new HttpAgent({ keepAlive: true });
  const httpsAgent = new HttpsAgent({ keepAlive: true });
  const client = axios.create({
    baseURL: baseUrl,
    httpAgent,
    httpsAgent,
    maxRedirects: 0,
    validateStatus: null,
  });

  async function postMessage(message: object): Promise<PushResult> {
    const accessToken = await accessTokens.getToken();
    const response = await client.post(
      `/v1/projects/${account.project_id}/messages:send`,
      { message },
      {
        headers: { authorization: `Bearer ${accessToken}` },
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      },
    );
    if (response.status === 401) accessTokens.invalidate();
    return classifyResponse(response);
  }

  return {
    send(token, message) {
      // The wait has its own timeout. A shared one would cancel requests that
      // FCM is about to deliver, and their retries would be duplicates.
      const waitDeadlineMs = performance.now() + PUSH_TIMEOUT_MS;
      return limitConcurrency(() =>
        performance.now() > waitDeadlineMs
          ? QUEUE_TIMEOUT_RESULT
          : postMessage(buildFcmMessage(token, message)).catch(classifyError),
      );
    },
    async close() {
      httpAgent.destroy();
      httpsAgent.destroy();
    },
  };
}
