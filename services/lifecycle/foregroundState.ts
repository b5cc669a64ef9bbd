import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import { observeStore, type Observable } from "../observable";

/** iOS's "inactive" counts as foreground, because the app is still visible. */
export function observeForegroundState(): Observable<boolean> {
  const store = createStore(() => AppState.currentState !== "background");
  AppState.addEventListener("change", (state) =>
    store.setState(state !== "background"),
  );
  return observeStore(store, (isForeground) => isForeground);
}
