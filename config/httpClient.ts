import {
  apiErrorBodySchema,
  type ApiErrorCode,
} from "@bascule/domain/schemas/apiError";
import { create, isAxiosError, type AxiosInstance } from "axios";

export const REQUEST_TIMEOUT_MS = 10_000;

export const API_PATHS = {
  snapshot: "/snapshot",
  feed: "/feed",
  displayStatus: "/display-status",
  install: "/install",
  installAlerts: "/install/alerts",
  installWidgets: "/install/widgets",
  getSubscriptionPath: (bridgeId: string) =>
    `/install/subscriptions/${encodeURIComponent(bridgeId)}`,
  getActivityPath: (activityId: string) =>
    `/install/activities/${encodeURIComponent(activityId)}`,
};

/** "unreachable" means that no response arrived. */
export type RequestErrorCode = ApiErrorCode | "unreachable";

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** The code of an `error` thrown by a request or by parsing its response. */
export function getRequestErrorCode(error: unknown): RequestErrorCode {
  if (!isAxiosError(error)) return "internal_error";
  if (error.response === undefined) return "unreachable";
  const body = apiErrorBodySchema.safeParse(error.response.data);
  return body.success ? body.data.code : "unavailable";
}
