import type { LocationService } from "@/services/location/locationService";

import type { SimulatedDevice } from "./simulatedDevice";

export function createStandInLocation(
  device: SimulatedDevice,
): LocationService {
  async function getPosition() {
    const { locationPermission, position } = device.getState();
    return locationPermission === "granted" ? position : null;
  }

  return {
    getPermission: async () => device.getState().locationPermission,
    async requestPermission() {
      const state = device.getState();
      if (state.locationPermission === "undetermined") {
        device.setState({
          locationPermission: state.locationPromptAnswer,
          permissionPrompts: [...state.permissionPrompts, "location"],
        });
      }
      return device.getState().locationPermission;
    },
    getLastKnownPosition: getPosition,
    getCurrentPosition: getPosition,
  };
}
