import { z } from "zod";

import {
  parseVariables,
  tcpAddressSchema,
  type Environment,
} from "./environment";
import {
  parsePushConfiguration,
  type PushConfiguration,
} from "./push/pushConfiguration";
import type { PollIntervals } from "./seaway/pollDelay";
import type { SeawayConnection } from "./seaway/seawayClient";
import type { AisAddress } from "./vessels/aisConnection";

const MAX_DURATION_MS = 60_000;

const countSchema = z.coerce.number().int().min(1);
const durationSchema = z.coerce.number().int().min(10).max(MAX_DURATION_MS);

function splitList(text: string): string[] {
  return text.split(",").map((item) => item.trim());
}

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "Expected a comma-separated list of IP addresses or CIDR ranges",
);

const seawayVariablesSchema = z.object({
  SEAWAY_BASE_URL: z.url({ protocol: /^https?$/ }),
  SEAWAY_TIMEOUT_MS: durationSchema.default(10_000),
  SEAWAY_IDLE_POLL_INTERVAL_MS: durationSchema.default(10_000),
  SEAWAY_ACTIVE_POLL_INTERVAL_MS: durationSchema.default(5000),
});

const serverVariablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
  TRUST_PROXY: z
    .string()
    .transform(splitList)
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  RATE_LIMIT_PER_MINUTE: countSchema.default(3000),
  FEED_MAX_CONNECTIONS: countSchema.default(20_000),
  FEED_MAX_CONNECTIONS_PER_ADDRESS: countSchema.default(2000),
  AIS_TCP_ADDRESSES: z
    .string()
    .transform(splitList)
    .pipe(z.array(tcpAddressSchema))
    .default([]),
});

export type SeawayConfiguration = SeawayConnection & PollIntervals;

export type Configuration = {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  /** The proxies whose `X-Forwarded-For` header names the client. */
  trustedProxies: string[];
  rateLimitPerMinute: number;
  feedLimits: { maxConnections: number; maxConnectionsPerAddress: number };
  seaway: SeawayConfiguration;
  aisAddresses: AisAddress[];
  push: PushConfiguration;
};

export function parseSeawayConfiguration(
  environment: Environment,
): SeawayConfiguration {
  const variables = parseVariables(seawayVariablesSchema, environment);
  return {
    baseUrl: variables.SEAWAY_BASE_URL.replace(/\/?$/, "/"),
    timeoutMs: variables.SEAWAY_TIMEOUT_MS,
    idlePollIntervalMs: variables.SEAWAY_IDLE_POLL_INTERVAL_MS,
    activePollIntervalMs: variables.SEAWAY_ACTIVE_POLL_INTERVAL_MS,
  };
}

export function parseConfiguration(environment: Environment): Configuration {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    feedLimits: {
      maxConnections: variables.FEED_MAX_CONNECTIONS,
      maxConnectionsPerAddress: variables.FEED_MAX_CONNECTIONS_PER_ADDRESS,
    },
    seaway: parseSeawayConfiguration(environment),
    aisAddresses: variables.AIS_TCP_ADDRESSES,
    push: parsePushConfiguration(environment),
  };
}
