import { SECOND_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";
import { pino } from "pino";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import {
  startStandInSeaway,
  type StandInSeaway,
} from "@/dev/seaway/standInSeaway";
import { parseConfiguration } from "@/server/configuration";
import type { Database } from "@/server/database/database";
import type { PushTransports } from "@/server/push/pushTransport";
import { startServer, type RunningServer } from "@/server/startServer";

import { createServerProbe, type ServerProbe } from "./serverProbe";
import { createTestDatabase } from "./testDatabase";
import { waitUntil } from "./waitUntil";

const POLL_INTERVAL_MS = "100";

/** Under the longest gap between reads that gives a closure a duration. */
const MAX_CLOCK_STEP_MS = 100_000;

export type TestInstance = ServerProbe &
  RunningServer & {
    /** One JSON text per log entry. */
    logLines: string[];
    /** The number of log entries that contain `text`. */
    countLogs(text: string): number;
  };

export type InstanceOptions = {
  /** Overrides variables, such as `AIS_TCP_ADDRESSES` or `DATABASE_URL`. */
  environment?: Record<string, string>;
  pushTransports?: PushTransports;
};

export type TestServerOptions = InstanceOptions & {
  /** The clock starts here, and moves only through `advanceClock`. */
  startTimeMs?: number;
  /** Replaces the stopped clock; `advanceClock` adds an offset to it. */
  baseClock?: Clock;
  /** Runs before the first poll, to seed closures or to set statuses. */
  prepare?(parts: {
    database: Database;
    seaway: StandInSeaway;
    clock: Clock;
  }): void | Promise<void>;
};

/** A database, a stand-in Seaway and a clock, which instances can share. */
export type TestBackend = {
  database: Database;
  databaseUrl: string;
  seaway: StandInSeaway;
  clock: Clock;
  /** The variables of an instance on this backend. */
  environment: Record<string, string>;
  advanceClock(durationMs: number): void;
  startInstance(options?: InstanceOptions): Promise<TestInstance>;
  /** Stops every instance and the Seaway, and drops the database. */
  stop(): Promise<void>;
};

export type TestServer = TestBackend &
  Omit<TestInstance, "stop"> & {
    /** Stops the first instance only. */
    stopInstance(): Promise<void>;
    /** Resolves when every region has been read at the current clock time. */
    waitForReads(): Promise<void>;
    /** Advances in steps that each get a read, so that the feed has no gap. */
    advanceWithReads(durationMs: number): Promise<void>;
  };

export async function startTestBackend(
  options: TestServerOptions = {},
): Promise<TestBackend> {
  const { startTimeMs = TEST_NOW_MS, baseClock = () => startTimeMs } = options;
  let offsetMs = 0;
  const clock = () => baseClock() + offsetMs;
  const { url: databaseUrl, database, drop } = await createTestDatabase();
  const seaway = await startStandInSeaway({ clock });
  await options.prepare?.({ database, seaway, clock });
  const servers: RunningServer[] = [];
  const environment = {
    DATABASE_URL: databaseUrl,
    SEAWAY_BASE_URL: seaway.url,
    SEAWAY_IDLE_POLL_INTERVAL_MS: POLL_INTERVAL_MS,
    SEAWAY_ACTIVE_POLL_INTERVAL_MS: POLL_INTERVAL_MS,
    PORT: "0",
    RATE_LIMIT_PER_MINUTE: "1000000000",
    ...options.environment,
  };

  async function startInstance(
    overrides: InstanceOptions = {},
  ): Promise<TestInstance> {
    const logLines: string[] = [];
    const server = await startServer({
      configuration: parseConfiguration({
        ...environment,
        ...overrides.environment,
      }),
      pushTransports: overrides.pushTransports ??
        options.pushTransports ?? { ios: null, android: null },
      clock,
      logger: pino(
        { level: "debug" },
        { write: (line) => logLines.push(line) },
      ),
    });
    servers.push(server);
    return {
      ...server,
      ...createServerProbe(server.url),
      logLines,
      countLogs: (text) =>
        logLines.filter((line) => line.includes(text)).length,
    };
  }

  return {
    database,
    databaseUrl,
    seaway,
    clock,
    environment,
    startInstance,
    advanceClock(durationMs) {
      offsetMs += durationMs;
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await seaway.stop();
      await drop();
    },
  };
}

/** The real server on a new backend. Resolves after the first read of each region. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const backend = await startTestBackend(options);
  const instance = await backend.startInstance();

  async function waitForReads(): Promise<void> {
    const startedAtMs = backend.clock();
    await waitUntil(async () => {
      const { regions } = await instance.getHealth();
      const elapsedSec = (backend.clock() - startedAtMs) / SECOND_MS;
      return regions.every(
        ({ ageSec }) => ageSec !== null && ageSec <= elapsedSec,
      );
    });
  }

  async function advanceWithReads(durationMs: number): Promise<void> {
    for (let leftMs = durationMs; leftMs > 0; leftMs -= MAX_CLOCK_STEP_MS) {
      backend.advanceClock(Math.min(leftMs, MAX_CLOCK_STEP_MS));
      await waitForReads();
    }
  }

  await waitForReads();
  return {
    ...instance,
    ...backend,
    stopInstance: instance.stop,
    waitForReads,
    advanceWithReads,
  };
}
