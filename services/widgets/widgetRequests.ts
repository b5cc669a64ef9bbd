import { displayStatusSchema } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { SharedSettings } from "@bascule/domain/displayStatus/sharedSettings";
import {
  listRegisteredBridgeIds,
  type WidgetSelection,
} from "@bascule/domain/displayStatus/widgetSelection";
import type { WidgetRegistration } from "@bascule/domain/schemas/install";
import { DAY_MS } from "@bascule/domain/time/durations";

import {
  API_PATHS,
  createHttpClient,
  getRequestErrorCode,
} from "@/config/httpClient";

import { writeDocumentUnlessOlder, type DisplayStore } from "./displayStore";

// These run in background tasks too, so they take everything from the store.
// The iOS extension has the same logic in modules/displayCore.

/** A daily repeat restores a registration that the server has deleted. */
const RECORD_MAX_AGE_MS = DAY_MS;

/** Fetches and stores the document. Any failure keeps the last good one. */
export async function refreshDocument(store: DisplayStore): Promise<void> {
  const settings = await store.settings.read();
  if (!settings) return;
  const response = await createHttpClient(settings.apiUrl)
    .get(API_PATHS.displayStatus, { params: { locale: settings.locale } })
    .catch(() => null);
  const document = displayStatusSchema.safeParse(response?.data).data;
  // The user can change the language or clear the data during the request.
  const currentSettings = await store.settings.read();
  if (document && document.locale === currentSettings?.locale) {
    await writeDocumentUnlessOlder(store, document);
  }
}

type CreateInstall = (settings: SharedSettings) => Promise<void>;

async function sendRegistration(
  settings: SharedSettings,
  bridgeIds: string[],
  createInstall?: CreateInstall,
): Promise<void> {
  const client = createHttpClient(settings.apiUrl);
  const headers = { Authorization: `Bearer ${settings.installId}` };
  if (bridgeIds.length === 0) {
    await client.delete(API_PATHS.installWidgets, { headers });
    return;
  }
  const body: WidgetRegistration = { pushToken: null, bridgeIds };
  try {
    await client.put(API_PATHS.installWidgets, body, { headers });
  } catch (error) {
    const isInstallMissing = getRequestErrorCode(error) === "install_not_found";
    if (!isInstallMissing || !createInstall) throw error;
    await createInstall(settings);
    await client.put(API_PATHS.installWidgets, body, { headers });
  }
}

/**
 * Tells the server which bridges reload the widgets. A failed request leaves
 * the record unchanged, so the next call sends it again. `createInstall` runs
 * when the server has no install, as for a first widget without alerts.
 */
export async function syncWidgetRegistration(
  store: DisplayStore,
  selections: readonly WidgetSelection[],
  deviceTimeMs: number,
  createInstall?: CreateInstall,
): Promise<void> {
  const settings = await store.settings.read();
  if (!settings) return;
  const { installId, followedBridgeIds, clockOffsetMs } = settings;
  const bridgeIds = listRegisteredBridgeIds(selections, followedBridgeIds);
  const nowMs = deviceTimeMs + clockOffsetMs;
  const record = await store.registrationRecord.read();
  const isUpToDate = record
    ? record.registration.installId === installId &&
      record.registration.bridgeIds.join() === bridgeIds.join() &&
      nowMs - record.sentAtMs <= RECORD_MAX_AGE_MS
    : bridgeIds.length === 0;
  if (isUpToDate) return;
  try {
    await sendRegistration(settings, bridgeIds, createInstall);
  } catch {
    return;
  }
  // The user can clear the data during the request.
  if ((await store.settings.read())?.installId !== installId) return;
  await (bridgeIds.length === 0
    ? store.registrationRecord.remove()
    : store.registrationRecord.write({
        registration: { installId, bridgeIds },
        sentAtMs: nowMs,
      }));
}
