import { isUtf8 } from "node:buffer";

import type { CatalogRegion } from "@bascule/domain/catalog/regions";
import axios, { isAxiosError, type AxiosResponse } from "axios";

const MAX_PAGE_BYTES = 1024 * 1024;
const MAX_REDIRECT_COUNT = 3;

export type SeawayConnection = {
  /** Ends with a slash. */
  baseUrl: string;
  /** Limits the whole request, so a body that trickles in also times out. */
  timeoutMs: number;
};

function requestPage(
  url: URL,
  signal: AbortSignal,
): Promise<AxiosResponse<Buffer>> {
  return axios.get(url.href, {
    signal,
    responseType: "arraybuffer",
    maxContentLength: MAX_PAGE_BYTES,
    maxRedirects: MAX_REDIRECT_COUNT,
    validateStatus: (status) => status === 200,
    headers: {
      Accept: "text/html",
      // The Beauharnois page follows this header, and French is not parsed.
      "Accept-Language": "en-CA",
      "Cache-Control": "no-cache",
      "User-Agent": "Mozilla/5.0 (compatible; Bascule/1.0)",
    },
  });
}

export async function fetchRegionPage(
  { baseUrl, timeoutMs }: SeawayConnection,
  region: CatalogRegion,
  stopSignal?: AbortSignal,
): Promise<string> {
  // On Node 20, `AbortSignal.any` leaks a reference in a long-lived source.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  stopSignal?.addEventListener("abort", abortRequest);
  try {
    const url = new URL(region.upstreamPath, baseUrl);
    const { data } = await requestPage(url, controller.signal);
    return data.toString(isUtf8(data) ? "utf8" : "latin1");
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new Error(`No complete response within timeoutMs=${timeoutMs}`);
  } finally {
    clearTimeout(timer);
    stopSignal?.removeEventListener("abort", abortRequest);
  }
}

/** The `Retry-After` header of the response that caused `error`. */
export function getRetryAfterHeader(error: unknown): string | null {
  if (!isAxiosError(error)) return null;
  const header: unknown = error.response?.headers["retry-after"];
  return typeof header === "string" ? header : null;
}
