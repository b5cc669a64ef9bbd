import type { Coordinates } from "@bascule/domain/schemas/common";
import { createStore } from "zustand/vanilla";

import type {
  LocationPermission,
  LocationService,
} from "@/services/location/locationService";

import { createStoreContext } from "./storeContext";

type LocationReading = {
  permission: LocationPermission;
  /** Neither this value nor anything derived from it leaves the device. */
  position: Coordinates | null;
};

type LocationState = LocationReading & {
  /** Reads the last known position. It never prompts or waits for a fix. */
  refresh: () => Promise<LocationReading>;
  /** Prompts for permission when needed, then waits for a fix. */
  requestPosition: () => Promise<LocationReading>;
  reset: () => void;
};

function createLocationStore(location: LocationService) {
  return createStore<LocationState>()((set, get) => {
    async function readPosition(
      permission: LocationPermission,
      getPosition: () => Promise<Coordinates | null>,
    ): Promise<LocationReading> {
      set({ permission });
      const position =
        permission === "granted"
          ? ((await getPosition()) ?? get().position)
          : null;
      set({ position });
      return { permission, position };
    }

    return {
      permission: "undetermined",
      position: null,
      refresh: async () =>
        readPosition(
          await location.getPermission(),
          location.getLastKnownPosition,
        ),
      requestPosition: async () =>
        readPosition(
          await location.requestPermission(),
          async () =>
            (await location.getCurrentPosition()) ??
            location.getLastKnownPosition(),
        ),
      reset: () => set({ position: null }),
    };
  });
}

export const {
  StoreProvider: LocationProvider,
  useStoreSelector: useDeviceLocation,
} = createStoreContext("location", async ({ services: { location } }) => {
  const store = createLocationStore(location);
  store.setState({ permission: await location.getPermission() });
  void store.getState().refresh();
  return store;
});
