import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import type { Configuration } from "./configuration";
import {
  createDatabase,
  createPool,
  QUERY_TIMEOUTS,
} from "./database/database";
import { migrateDatabase } from "./database/migrateDatabase";
import { registerDocumentRoutes } from "./feed/documentRoutes";
import { startFeedHub } from "./feed/feedHub";
import { startFeedReplica } from "./feed/feedReplica";
import { registerFeedRoute } from "./feed/feedRoute";
import { listFeedEvents } from "./feed/feedState";
import { createHttpApp } from "./http/createHttpApp";
import { registerHealthRoute } from "./http/healthRoute";
import { registerInstallRoutes } from "./installs/installRoutes";
import { createRedactingLogger } from "./logging";
import { startPushService } from "./push/pushService";
import type { PushTransports } from "./push/pushTransport";
import { startIngestElection } from "./status/ingestElection";

/** Thousands of phones reconnect together after a restart. */
const LISTEN_BACKLOG = 4096;

export type ServerOptions = {
  configuration: Configuration;
  pushTransports: PushTransports;
  clock: Clock;
  logger: Logger;
};

export type RunningServer = {
  url: string;
  /** Finishes requests and transactions in progress, then closes everything. */
  stop(): Promise<void>;
};

type StopFunction = () => void | Promise<void>;

/** Starts each part and passes its stop function to `onStop`. Returns the URL. */
async function startParts(
  { configuration, pushTransports, clock, logger }: ServerOptions,
  onStop: (stopPart: StopFunction) => void,
): Promise<string> {
  const { databaseUrl, host, port } = configuration;
  await migrateDatabase(databaseUrl);
  const database = createDatabase(createPool(databaseUrl, QUERY_TIMEOUTS));
  onStop(() => database.destroy());
  const shared = { database, databaseUrl, clock, logger };

  const push = await startPushService({
    ...shared,
    transports: pushTransports,
  });
  onStop(push.stop);
  const replica = await startFeedReplica(shared);
  onStop(replica.stop);
  const source = { getState: replica.getState, clock };
  const hub = startFeedHub(source);
  onStop(hub.stop);
  replica.subscribe((previous, next) =>
    hub.broadcast(listFeedEvents(previous, next)),
  );

  const app = await createHttpApp({ ...configuration, logger });
  onStop(() => app.close());
  const election = startIngestElection({ ...shared, configuration });
  onStop(election.stop);

  await registerFeedRoute(app, hub, configuration.feedLimits);
  registerDocumentRoutes(app, source);
  registerInstallRoutes(app, { database, clock });
  registerHealthRoute(app, {
    ...source,
    isAisConfigured: configuration.aisAddresses.length > 0,
    isIngesting: election.isIngesting,
    getFeedConnectionCount: hub.getClientCount,
    getPushHealth: push.getHealth,
  });
  return app.listen({ host, port, backlog: LISTEN_BACKLOG });
}

/** Migrates the database, then serves. A failed start leaves nothing running. */
export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const logger = createRedactingLogger(options.logger);
  const stopFunctions: StopFunction[] = [];

  async function stopParts(): Promise<void> {
    for (const stopPart of stopFunctions.splice(0).reverse()) await stopPart();
  }

  try {
    const url = await startParts({ ...options, logger }, (stopPart) =>
      stopFunctions.push(stopPart),
    );
    return { url, stop: stopParts };
  } catch (error) {
    await stopParts();
    throw error;
  }
}
