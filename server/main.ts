import { once } from "node:events";

import { pino } from "pino";

import { parseConfiguration } from "./configuration";
import { getErrorMessage } from "./logging";
import { createPushTransports } from "./push/createPushTransports";
import { startServer } from "./startServer";

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function runServer(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const logger = pino({ level: configuration.logLevel });
  const stopRequested = Promise.race([
    once(process, "SIGTERM"),
    once(process, "SIGINT"),
  ]);
  const server = await startServer({
    configuration,
    pushTransports: createPushTransports(configuration.push),
    clock: Date.now,
    logger,
  });

  await stopRequested;
  logger.info("Shutting down");
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
}

runServer().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
