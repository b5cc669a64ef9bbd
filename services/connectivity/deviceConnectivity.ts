import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

import { observeStore, type Observable } from "../observable";

export function observeDeviceConnectivity(): Observable<boolean> {
  // The reachability probe would contact a third party, and the feed
  // connection already shows whether the server can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );
  return observeStore(store, (isOnline) => isOnline);
}
