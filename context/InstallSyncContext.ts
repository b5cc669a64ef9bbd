import { useInstall } from "./InstallContext";
import {
  EMPTY_INSTALL_RECORD,
  installRecordSchema,
  type InstallRecord,
} from "./installSync/installRecord";
import { loadPersistedStore } from "./persistedStore";
import { createStoreContext } from "./storeContext";

type InstallSyncState = InstallRecord & {
  /** Whether the last synchronisation left something unsent. Not stored. */
  hasFailed: boolean;
  /**
   * Keeps the id that is needed to delete the server's row. Without a recorded
   * one that is `replacedInstallId`, because a widget can create the row too.
   */
  reset: (replacedInstallId: string) => void;
};

export const {
  StoreProvider: InstallSyncProvider,
  useStoreSelector: useInstallRecord,
  useStoreApi: useInstallRecordStore,
} = createStoreContext("install record", (dependencies) =>
  loadPersistedStore<InstallSyncState>(dependencies, {
    key: "installRecord",
    version: 1,
    schema: installRecordSchema,
    createState: (set) => ({
      ...EMPTY_INSTALL_RECORD,
      hasFailed: false,
      reset: (replacedInstallId) =>
        set(({ installId }) => ({
          ...EMPTY_INSTALL_RECORD,
          installId: installId ?? replacedInstallId,
        })),
    }),
  }),
);

/** Whether the server has confirmed this install and its device token. */
export function useIsInstallRegistered(): boolean {
  const installId = useInstall((state) => state.installId);
  return useInstallRecord(
    (record) => record.installId === installId && record.pushToken !== null,
  );
}
