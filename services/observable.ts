import type { StoreApi } from "zustand/vanilla";

/** A value of the operating system that can change while the app runs. */
export type Observable<Value> = {
  /** Returns the same object until the value changes. */
  getValue: () => Value;
  /** Calls `onChange` after each change. Returns the function that stops it. */
  subscribe: (onChange: () => void) => () => void;
};

/** Observes the part of `store` that `select` returns. */
export function observeStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Observable<Value> {
  return {
    getValue: () => select(store.getState()),
    subscribe: (onChange) =>
      store.subscribe((state, previousState) => {
        if (select(state) !== select(previousState)) onChange();
      }),
  };
}
