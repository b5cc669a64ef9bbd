import AsyncStorage from "@react-native-async-storage/async-storage";

import { DEVICE_STORAGE_KEY } from "./browserGlobals";
import { createSimulatedDevice, type SimulatedDevice } from "./simulatedDevice";

/** A simulated device that, like a phone, keeps its state when the app restarts. */
export async function loadStoredDevice(): Promise<SimulatedDevice> {
  const storedState = await AsyncStorage.getItem(DEVICE_STORAGE_KEY);
  const device = createSimulatedDevice(JSON.parse(storedState ?? "{}"));
  device.subscribe((state) => {
    void AsyncStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state));
  });
  return device;
}
