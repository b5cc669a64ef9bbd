import { MIMEType } from "node:util";

import type { CatalogRegion } from "@bascule/domain/catalog/regions";
import axios, { type AxiosResponse } from "axios";
import { decodeBuffer } from "encoding-sniffer";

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

/** A bridge's name has accents, so the page's declared charset matters. */
function decodePage({ data, headers }: AxiosResponse<Buffer>): string {
  const { params } = new MIMEType(
    String(headers["content-type"] ?? "text/html"),
  );
  return decodeBuffer(data, {
    transportLayerEncodingLabel: params.get("charset") ?? undefined,
    defaultEncoding: "utf-8",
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
    return decodePage(await requestPage(url, controller.signal));
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new Error(`No complete response within timeoutMs=${timeoutMs}`);
  } finally {
    clearTimeout(timer);
    stopSignal?.removeEventListener("abort", abortRequest);
  }
}
