import { startAppServer, type AppServer } from "./appServer";

declare global {
  var appServer: AppServer;
}

/** Builds the browser app once, for every acceptance test. */
export default async function setUpAppServer(): Promise<void> {
  globalThis.appServer = await startAppServer();
  process.env.E2E_APP_URL = appServer.url;
}
