import type { BridgeAlert } from "@bascule/domain/schemas/alert";

import type { PushGateway } from "@/services/push/pushGateway";

import {
  EMPTY_INSTALL_RECORD,
  isConfirmed,
  type DesiredInstall,
  type InstallRecord,
} from "./installRecord";

type RecordStore = {
  getState(): InstallRecord;
  setState(change: Partial<InstallRecord>): void;
};

type SyncInput = {
  gateway: PushGateway;
  recordStore: RecordStore;
  desired: DesiredInstall;
  /** Widgets register themselves, but need the install and its token. */
  hasWidgets: boolean;
  onAlerts(alerts: BridgeAlert[]): void;
};

type Collection<Value> = {
  name: "subscriptions" | "activities";
  desiredValues: Record<string, Value>;
  putEntry(id: string, value: Value): Promise<void>;
  removeEntry(id: string): Promise<void>;
};

/**
 * Sends each difference. A failed request does not stop the others.
 * Resolves to whether all succeeded.
 */
async function syncCollection<Value>(
  recordStore: RecordStore,
  { name, desiredValues, putEntry, removeEntry }: Collection<Value>,
): Promise<boolean> {
  const getBodies = () => recordStore.getState()[name];

  async function sendChange(id: string, value?: Value): Promise<void> {
    recordStore.setState({ [name]: { ...getBodies(), [id]: null } });
    await (value === undefined ? removeEntry(id) : putEntry(id, value));
    const bodies = { ...getBodies() };
    if (value === undefined) delete bodies[id];
    else bodies[id] = JSON.stringify(value);
    recordStore.setState({ [name]: bodies });
  }

  // Removals go first, because the server limits the number of activities.
  const removals = await Promise.allSettled(
    Object.keys(getBodies())
      .filter((id) => !(id in desiredValues))
      .map((id) => sendChange(id)),
  );
  const updates = await Promise.allSettled(
    Object.entries(desiredValues)
      .filter(([id, value]) => !isConfirmed(getBodies()[id], value))
      .map(([id, value]) => sendChange(id, value)),
  );
  return [...removals, ...updates].every(
    ({ status }) => status === "fulfilled",
  );
}

/**
 * Deletes an install that "Clear my data" replaced, or loads the history of
 * the current one. Either way the record is emptied if the server has no row.
 */
async function checkRecordedInstall(input: SyncInput): Promise<void> {
  const { gateway, recordStore, desired, onAlerts } = input;
  const { installId } = recordStore.getState();
  if (installId === null) return;
  if (installId === desired.installId) {
    const alerts = await gateway.fetchAlerts(installId);
    if (alerts !== null) return onAlerts(alerts);
  } else {
    await gateway.unregisterAll(installId);
  }
  recordStore.setState(EMPTY_INSTALL_RECORD);
}

/**
 * Makes the server hold `desired`. Resolves to false, or rejects, when it must
 * run again. Two calls must not overlap.
 */
export async function syncInstall(input: SyncInput): Promise<boolean> {
  const { gateway, recordStore, desired, hasWidgets } = input;
  await checkRecordedInstall(input);

  const hasSubscriptions = Object.keys(desired.subscriptions).length > 0;
  const hasActivities = Object.keys(desired.activities).length > 0;
  const hasRow = recordStore.getState().installId !== null;
  if (!(hasRow || hasSubscriptions || hasActivities || hasWidgets)) return true;

  const pushToken =
    (await gateway.getToken()) ?? recordStore.getState().pushToken;
  recordStore.setState({ installId: desired.installId });
  await gateway.register(desired.installId, pushToken, desired.locale);
  recordStore.setState({ pushToken });

  const results = await Promise.all([
    syncCollection(recordStore, {
      name: "subscriptions",
      desiredValues: desired.subscriptions,
      putEntry: gateway.subscribe,
      removeEntry: gateway.unsubscribe,
    }),
    syncCollection(recordStore, {
      name: "activities",
      desiredValues: desired.activities,
      putEntry: gateway.registerActivity,
      removeEntry: gateway.unregisterActivity,
    }),
  ]);
  const lacksToken = hasSubscriptions && pushToken === null;
  return results.every(Boolean) && !lacksToken;
}
