import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { Locale } from "@bascule/domain/schemas/common";
import type {
  ActivityRegistration,
  SubscriptionOptions,
} from "@bascule/domain/schemas/install";

import type { InstallApi } from "@/services/push/installApi";

import type { SimulatedDevice } from "./simulatedDevice";

export type StandInInstall = {
  pushToken: string | null;
  locale: Locale;
  subscriptions: Record<string, SubscriptionOptions>;
  activities: Record<string, ActivityRegistration>;
  alerts: BridgeAlert[];
};

export type StandInInstallApi = InstallApi & {
  /** The server's rows, by install id. */
  installs: Map<string, StandInInstall>;
  /** Every call, including those that failed. */
  calls: { method: keyof InstallApi; parameters: unknown[] }[];
  /** `response_lost` applies a write other than `register`, and then rejects. */
  setFault(fault: "unreachable" | "response_lost" | null): void;
};

/** An in-memory `/install` server for tests that run without a socket. */
export function createStandInInstallApi(
  device: SimulatedDevice,
): StandInInstallApi {
  const installs = new Map<string, StandInInstall>();
  const calls: StandInInstallApi["calls"] = [];
  let registeredId = "";
  let activeFault: Parameters<StandInInstallApi["setFault"]>[0] = null;

  function getInstall(): StandInInstall {
    const install = installs.get(registeredId);
    if (!install) throw new Error("install_not_found");
    return install;
  }

  function createRoute<Parameters extends unknown[], Result>(
    method: keyof InstallApi,
    handle: (...parameters: Parameters) => Result,
  ) {
    return async (...parameters: Parameters) => {
      calls.push({ method, parameters });
      if (!device.getState().isOnline || activeFault === "unreachable") {
        throw new Error(`${method} failed: the server is unreachable`);
      }
      const result = handle(...parameters);
      const isEntryWrite = method !== "fetchAlerts" && method !== "register";
      if (activeFault === "response_lost" && isEntryWrite) {
        throw new Error(`${method} failed: the response was lost`);
      }
      return result;
    };
  }

  return {
    installs,
    calls,
    setFault(fault) {
      activeFault = fault;
    },
    register: createRoute("register", (installId, pushToken, locale) => {
      registeredId = installId;
      const emptyInstall = { subscriptions: {}, activities: {}, alerts: [] };
      const install = installs.get(installId) ?? emptyInstall;
      installs.set(installId, { ...install, pushToken, locale });
    }),
    subscribe: createRoute("subscribe", (bridgeId, options) => {
      getInstall().subscriptions[bridgeId] = options;
    }),
    unsubscribe: createRoute("unsubscribe", (bridgeId) => {
      delete getInstall().subscriptions[bridgeId];
    }),
    registerActivity: createRoute("registerActivity", (activityId, value) => {
      getInstall().activities[activityId] = value;
    }),
    unregisterActivity: createRoute("unregisterActivity", (activityId) => {
      delete getInstall().activities[activityId];
    }),
    unregisterAll: createRoute("unregisterAll", (installId) => {
      installs.delete(installId);
    }),
    fetchAlerts: createRoute(
      "fetchAlerts",
      (installId) => installs.get(installId)?.alerts ?? null,
    ),
  };
}
