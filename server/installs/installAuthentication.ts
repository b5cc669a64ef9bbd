import { MINUTE_MS } from "@bascule/domain/time/durations";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { RequestError } from "../http/requestError";

/** Restoring an install with every subscription takes about 20 requests. */
export const MAX_INSTALL_REQUESTS_PER_MINUTE = 120;

const BEARER_PATTERN = /^Bearer (\S+)$/i;

const installIdSchema = z.uuidv4().toLowerCase();

/** The random install id is the only credential. */
export function getInstallId(request: FastifyRequest): string {
  const credential = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  const installId = installIdSchema.safeParse(credential).data;
  if (installId === undefined) {
    throw new RequestError(
      "unauthorized",
      'Authorization must be "Bearer <installId>", with a version 4 UUID',
    );
  }
  return installId;
}

/**
 * Refuses an anonymous or excessive request before its body is read. The limit
 * per address allows for many phones, so one install needs a limit of its own.
 */
export function addInstallGuard(app: FastifyInstance): void {
  const checkRateLimit = app.createRateLimit({
    max: MAX_INSTALL_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: getInstallId,
  });
  app.addHook("preParsing", async (request, reply) => {
    const limit = await checkRateLimit(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header("retry-after", limit.ttlInSeconds);
    throw new RequestError(
      "rate_limited",
      `An install sends at most ${MAX_INSTALL_REQUESTS_PER_MINUTE} requests per minute`,
    );
  });
}
