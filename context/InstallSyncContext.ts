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
  /** Keeps `installId`, which is needed to delete the server's row. */
  reset: () => void;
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
      reset: () =>
        set(({ installId }) => ({ ...EMPTY_INSTALL_RECORD, installId })),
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
