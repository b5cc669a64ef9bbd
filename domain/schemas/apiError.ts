import { z } from "zod";

const apiErrorCodeSchema = z.enum([
  "invalid_request",
  "unauthorized",
  "not_found",
  "install_not_found",
  "bridge_not_found",
  "activity_limit_reached",
  "payload_too_large",
  "rate_limited",
  "unavailable",
  "internal_error",
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

export const apiErrorBodySchema = z.object({
  code: apiErrorCodeSchema,
  message: z.string(),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
