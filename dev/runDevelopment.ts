// Starts the real server with its stand-ins, the control page and Metro.
import { Client } from "pg";

import { createPushTransports } from "@/server/push/createPushTransports";
import { parsePushConfiguration } from "@/server/push/pushConfiguration";
import type { PushTransports } from "@/server/push/pushTransport";

import { createControlApp } from "./control/controlApp";
import { registerControlRoutes } from "./control/controlRoutes";
import { createDeviceHub, type DeviceHub } from "./control/deviceHub";
import { registerSurfaceRoutes } from "./control/surfaceRoutes";
import { DATABASE_SERVER_URL } from "./databaseAddress";
import { DEV_DIRECTORY, runExpo } from "./expoCommand";
import { createStandInTransports } from "./push/standInTransport";
import { startScenarioPlayer } from "./scenarios/scenarioPlayer";

const CONNECT_TIMEOUT_MS = 5000;

/** This machine's network address, when a phone must reach it. */
const DEV_HOST = process.env.DEV_HOST ?? "127.0.0.1";
const DEV_SERVER_PORT = process.env.DEV_SERVER_PORT ?? "3000";
const DEV_CONTROL_PORT = process.env.DEV_CONTROL_PORT ?? "3001";
const DEV_APP_PORT = process.env.DEV_APP_PORT ?? "8081";
const SERVER_URL = `http://${DEV_HOST}:${DEV_SERVER_PORT}`;
const CONTROL_URL = `http://${DEV_HOST}:${DEV_CONTROL_PORT}`;
const APP_URL = `http://${DEV_HOST}:${DEV_APP_PORT}`;

async function checkDatabaseServer(): Promise<void> {
  const client = new Client({
    connectionString: DATABASE_SERVER_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error}). Start it, or set DATABASE_URL=postgres://user:password@host:port/postgres for a user who can create databases.`,
    );
  }
}

/** A platform with credentials gets real pushes, so a scenario can drive a phone. */
function createTransports(deviceHub: DeviceHub): PushTransports {
  const real = createPushTransports(parsePushConfiguration(process.env));
  const standIn = createStandInTransports((delivery) =>
    deviceHub.sendCommand({ type: "push", delivery }),
  );
  return {
    ios: real.ios ?? standIn.ios,
    android: real.android ?? standIn.android,
  };
}

async function main(): Promise<void> {
  await checkDatabaseServer();
  const deviceHub = createDeviceHub();
  const player = startScenarioPlayer(
    { HOST: DEV_HOST, PORT: DEV_SERVER_PORT },
    createTransports(deviceHub),
  );
  console.log("Replaying the last 30 minutes of ship traffic…");
  await player.getCurrent();

  const controlApp = await createControlApp(SERVER_URL, deviceHub);
  try {
    registerControlRoutes(controlApp, {
      player,
      deviceHub,
      appPort: DEV_APP_PORT,
    });
    registerSurfaceRoutes(controlApp, SERVER_URL, deviceHub);
    await controlApp.listen({ host: DEV_HOST, port: Number(DEV_CONTROL_PORT) });
    console.log(
      `App and controls  ${CONTROL_URL}\nApp alone         ${APP_URL}\nServer            ${SERVER_URL}/health`,
    );

    const metro = runExpo(["start", "--dev-client", "--port", DEV_APP_PORT], {
      cwd: DEV_DIRECTORY,
      env: { EXPO_PUBLIC_CONTROL_URL: CONTROL_URL },
      stdio: ["ignore", "inherit", "inherit"],
      reject: false,
      cleanup: false,
    });
    process.on("SIGINT", () => metro.kill());
    process.on("SIGTERM", () => metro.kill());
    await metro;
  } finally {
    await controlApp.close();
    await player.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
