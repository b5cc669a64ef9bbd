import type { ApiErrorBody } from "@bascule/domain/schemas/apiError";
import { MINUTE_MS } from "@bascule/domain/time/durations";
import rateLimit from "@fastify/rate-limit";
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";

import { isDatabaseUnavailableError } from "../database/databaseErrors";
import { RequestError } from "./requestError";

/** The largest real body, a widget registration, is under 2 KiB. */
export const MAX_BODY_BYTES = 16 * 1024;

const REQUEST_TIMEOUT_MS = 15_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const RATE_LIMIT_ADDRESS_COUNT = 50_000;

export type HttpOptions = {
  logger: FastifyBaseLogger;
  trustedProxies?: string[];
  rateLimitPerMinute: number;
};

function convertError(error: FastifyError): RequestError {
  if (error instanceof RequestError) return error;
  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) {
    return new RequestError("payload_too_large", error.message);
  }
  if (statusCode < 500) {
    return new RequestError("invalid_request", error.message);
  }
  return isDatabaseUnavailableError(error)
    ? new RequestError("unavailable", "The database is unavailable")
    : new RequestError("internal_error", "Unexpected server error");
}

function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertError(error);
  if (statusCode >= 500 && !(error instanceof RequestError)) {
    // The route pattern, because a URL can hold an activity id.
    const route = request.routeOptions.url;
    request.log.error({ err: error, route }, "Request failed");
  }
  reply.code(statusCode).send({ code, message } satisfies ApiErrorBody);
}

/** A Fastify app with validation, limits and the error format, and no routes. */
export async function createHttpApp(
  options: HttpOptions,
): Promise<FastifyInstance> {
  const { logger, trustedProxies = [], rateLimitPerMinute } = options;
  const app = fastify({
    loggerInstance: logger,
    // An access log would link client addresses to the bridges that they use.
    logController: new LogController({ disableRequestLogging: true }),
    // Without an access log, a child logger per request has no use.
    childLoggerFactory: () => logger,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: {
      headersTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    frameworkErrors: sendError,
    // Requests that arrive during shutdown are served, with `Connection: close`.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  await app.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: RATE_LIMIT_ADDRESS_COUNT,
    errorResponseBuilder: (_request, { after }) =>
      new RequestError("rate_limited", `Rate limit reached; retry in ${after}`),
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new RequestError("not_found", "No route has this method and path");
  });
  return app;
}
