import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import type { InstallRegistration } from "@bascule/domain/schemas/install";
import { pushDataSchema } from "@bascule/domain/schemas/pushData";

import {
  startTestServer,
  type TestServerOptions,
} from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";
import type { PushTaskName } from "@/server/installs/tables";
import { loadBridge } from "@/server/status/bridgeStateRepository";

import { createInstallClient, type InstallClient } from "./installClient";
import { startStandInApns } from "./standInApns";
import { startStandInFcm } from "./standInFcm";

export const BRIDGE_ID = "carlton-st";

export const STATUS_TEXTS: Record<BridgeStatus, string> = {
  open: "Available",
  closing_soon: "Available (Raising Soon)",
  closed: "Unavailable (Fully Raised)",
  unknown: "Data unavailable",
};

/** The real server and transports, with the Seaway, APNs and FCM stand-ins. */
export async function startPushTestServer(options: TestServerOptions = {}) {
  const apns = await startStandInApns();
  const fcm = await startStandInFcm();
  const createTransports = () => ({
    ios: apns.createTransport(),
    android: fcm.createTransport(),
  });
  const server = await startTestServer({
    pushTransports: createTransports(),
    ...options,
  });
  const { database, clock } = server;

  function loadTasks() {
    return database.selectFrom("pushTasks").selectAll().execute();
  }

  /** Resolves when each due task has made a complete run since this call. */
  async function waitForPushTasks(): Promise<void> {
    const previousTasks = await loadTasks();
    const getPreviousRunCount = (name: PushTaskName, bridgeId: string) =>
      previousTasks.find(
        (task) => task.name === name && task.bridgeId === bridgeId,
      )?.runCount ?? 0;
    await waitUntil(async () =>
      (await loadTasks()).every(
        ({ name, bridgeId, dueAt, runCount }) =>
          dueAt === null ||
          dueAt.getTime() > clock() ||
          // A task that waits for a read stays due. The first run that ends
          // may have started before this call.
          runCount >= getPreviousRunCount(name, bridgeId) + 2,
      ),
    );
  }

  /** Resolves at the commit, without waiting for the pushes. */
  async function commitStatus(status: BridgeStatus, bridgeId = BRIDGE_ID) {
    server.seaway.setBridge(bridgeId, { statusText: STATUS_TEXTS[status] });
    await waitUntil(
      async () => (await loadBridge(database, bridgeId))?.status === status,
    );
  }

  /** The alerts that reached the device of `install`, in order of arrival. */
  function listAlerts({ pushToken }: Pick<InstallClient, "pushToken">) {
    return [...apns.deliveries, ...fcm.deliveries]
      .filter(({ token }) => token === pushToken)
      .filter(({ pushType }) => pushType === "alert")
      .map((delivery) =>
        pushDataSchema.parse(
          delivery.platform === "ios"
            ? delivery.payload.body
            : JSON.parse(delivery.payload.data.body),
        ),
      )
      .flatMap((data) => (data.type === "alert" ? data.alert : []));
  }

  return {
    ...server,
    apns,
    fcm,
    waitForPushTasks,
    commitStatus,
    listAlerts,
    listAlertKinds: (install: Pick<InstallClient, "pushToken">) =>
      listAlerts(install).map(({ kind }) => kind),
    startPushInstance: (environment?: Record<string, string>) =>
      server.startInstance({ pushTransports: createTransports(), environment }),
    async createInstall(registration: Partial<InstallRegistration> = {}) {
      const install = createInstallClient(server.url);
      await install.register(registration);
      return install;
    },
    async changeStatus(status: BridgeStatus, bridgeId = BRIDGE_ID) {
      await commitStatus(status, bridgeId);
      await waitForPushTasks();
    },
    /** Advances the clock with a healthy feed, and waits for the pushes. */
    async advanceTime(durationMs: number) {
      await server.advanceWithReads(durationMs);
      await waitForPushTasks();
    },
    async stop() {
      await server.stop();
      await Promise.all([apns.stop(), fcm.stop()]);
    },
  };
}

export type PushTestServer = Awaited<ReturnType<typeof startPushTestServer>>;
