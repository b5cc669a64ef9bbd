import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from "react";
import { useStore, type StoreApi } from "zustand";

import type { AppServices } from "@/services/appServices";

import { ReportSaveFailureContext } from "./SaveFailureContext";
import { useServices } from "./ServicesContext";

export type StoreDependencies = {
  services: AppServices;
  /** Tells the user that a change could not be stored. */
  reportSaveFailure: () => void;
};

/**
 * Creates the provider and hooks of one store. The provider renders nothing
 * until `loadStore` has resolved, so that default values are never shown.
 */
export function createStoreContext<State>(
  name: string,
  loadStore: (dependencies: StoreDependencies) => Promise<StoreApi<State>>,
) {
  const StoreContext = createContext<StoreApi<State> | null>(null);

  function StoreProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const reportSaveFailure = useContext(ReportSaveFailureContext);
    const [store, setStore] = useState<StoreApi<State> | null>(null);
    useEffect(() => {
      void loadStore({ services, reportSaveFailure }).then(setStore);
    }, [services, reportSaveFailure]);
    return store && <StoreContext value={store}>{children}</StoreContext>;
  }

  /** For reading the latest state in a callback, and for subscriptions. */
  function useStoreApi(): StoreApi<State> {
    const store = useContext(StoreContext);
    if (store === null) {
      throw new Error(`The ${name} store was used outside its provider`);
    }
    return store;
  }

  /** `select` must return a stable value; wrap it in `useShallow` otherwise. */
  function useStoreSelector<Value>(select: (state: State) => Value): Value {
    return useStore(useStoreApi(), select);
  }

  return { StoreProvider, useStoreSelector, useStoreApi };
}
